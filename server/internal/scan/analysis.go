package scan

import (
	"context"
	"fmt"
	"io"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
	"guixa/server/internal/generation"
	"guixa/server/internal/llm"
	"guixa/server/internal/problem"
	"guixa/server/internal/scan/scandb"
	"guixa/server/internal/sse"
)

type snapshot = generation.Snapshot[[]customs.Finding]

// analysis is the generation.Job of one attempt at a scan.
type analysis struct {
	service  *Service
	row      scandb.CargoScan
	language api.Language
}

func (a *analysis) Generate(ctx context.Context, publish func([]customs.Finding)) error {
	image, err := a.service.deps.Media.ReadImage(a.row.UserID, a.row.ImagePath)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	answer := a.openAnswer(ctx, buildRequest(a.row, image, a.language))
	defer answer.Close()

	var findings []customs.Finding
	for item, err := range parseItems(answer) {
		if err != nil {
			return err
		}
		finding, err := a.service.deps.Customs.CheckModelItem(ctx, a.row.DestinationCode, item)
		if err != nil {
			return err
		}
		findings = append(findings, finding)
		publish(findings)
	}
	if len(findings) == 0 {
		return problem.New(api.ErrorCodeScanEmpty, "the model found no item in scan %s", a.row.ID)
	}
	return nil
}

// openAnswer returns the model's text as it arrives. It ends with io.EOF only when the model finished.
func (a *analysis) openAnswer(ctx context.Context, request llm.Request) io.ReadCloser {
	reader, writer := io.Pipe()
	go func() {
		_, err := a.service.deps.Model.Stream(ctx, request, func(fragment string) error {
			_, err := io.WriteString(writer, fragment)
			return err
		})
		writer.CloseWithError(err)
	}()
	return reader
}

func (a *analysis) Save(ctx context.Context, state snapshot) (bool, error) {
	rowCount, err := a.service.queries.SaveScanAttempt(ctx, scandb.SaveScanAttemptParams{
		ID: a.row.ID, UserID: a.row.UserID, Attempt: state.Attempt, Findings: append([]customs.Finding{}, state.Output...),
		ErrorCode: state.ErrorCode, IsRunning: state.IsRunning, LeaseDuration: generation.LeaseDuration,
	})
	if err != nil {
		return false, fmt.Errorf("save scan %s: %w", a.row.ID, err)
	}
	return rowCount == 1, nil
}

func (a *analysis) Load(ctx context.Context) (snapshot, error) {
	row, err := a.service.getCurrentRow(ctx, a.row.UserID, a.row.ID)
	return snapshot{
		Attempt: row.Attempt, Output: row.Findings, IsRunning: row.Status == api.ScanStatusAnalysing, ErrorCode: row.ErrorCode,
	}, err
}

func (a *analysis) FormatStart() any {
	return a.formatState(api.ScanStatusAnalysing, nil)
}

func (a *analysis) FormatChanges(previous, current []customs.Finding) []sse.Event {
	var events []sse.Event
	for index := len(previous); index < len(current); index++ {
		events = append(events, sse.Event{Name: "item", Data: formatItem(a.row.ID, index, current[index].Localize(a.language))})
	}
	return events
}

func (a *analysis) FormatResult(findings []customs.Finding) any {
	return a.formatState(api.ScanStatusDone, findings)
}

func (a *analysis) formatState(status api.ScanStatus, findings []customs.Finding) api.CargoScan {
	row := a.row
	row.Status, row.Findings, row.ErrorCode = status, findings, ""
	return formatScan(row, a.language)
}
