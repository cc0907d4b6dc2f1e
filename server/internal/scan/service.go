// Package scan identifies the items in a photo of a parcel.
package scan

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
	"guixa/server/internal/generation"
	"guixa/server/internal/llm"
	"guixa/server/internal/media"
	"guixa/server/internal/page"
	"guixa/server/internal/problem"
	"guixa/server/internal/ratelimit"
	"guixa/server/internal/scan/scandb"
)

// Config holds the settings of scans.
type Config struct {
	ScansPerUser int `env:"SCANS_PER_USER_PER_HOUR" envDefault:"30"`
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Config  Config
	Customs *customs.Service
	Limiter *ratelimit.Limiter
	Media   *media.Service
	Model   *llm.Client
	Runner  *generation.Runner
}

// Service implements the package's use cases.
type Service struct {
	deps    Dependencies
	queries *scandb.Queries
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, queries: scandb.New(deps.Pool)}
}

// Result is what a scan found, in both languages.
type Result struct {
	DestinationCode string
	Status          api.ScanStatus
	Findings        []customs.Finding
}

// GetResult returns the result of one of the owner's scans.
func (s *Service) GetResult(ctx context.Context, ownerID, id uuid.UUID) (Result, error) {
	row, err := s.getRow(ctx, ownerID, id)
	return Result{DestinationCode: row.DestinationCode, Status: row.Status, Findings: row.Findings}, err
}

// Get returns one of the owner's scans, with its notes in language.
func (s *Service) Get(ctx context.Context, ownerID, id uuid.UUID, language api.Language) (api.CargoScan, error) {
	row, err := s.getRow(ctx, ownerID, id)
	return formatScan(row, language), err
}

// List returns the user's scans, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params api.ListScansParams, language api.Language) (api.CargoScanPage, error) {
	request := page.Request{Cursor: params.Cursor, Limit: params.Limit}
	key, err := page.DecodeKey(request, page.NewestKey)
	if err != nil {
		return api.CargoScanPage{}, err
	}
	var rows []scandb.CargoScan
	if params.DestinationCode == "" {
		rows, err = s.queries.ListScans(ctx, scandb.ListScansParams{
			UserID: userID, CursorTime: key.Time, CursorID: key.ID, RowLimit: request.RowLimit(),
		})
	} else {
		rows, err = s.queries.ListScansByDestination(ctx, scandb.ListScansByDestinationParams{
			UserID: userID, DestinationCode: params.DestinationCode, CursorTime: key.Time, CursorID: key.ID, RowLimit: request.RowLimit(),
		})
	}
	if err != nil {
		return api.CargoScanPage{}, fmt.Errorf("list scans of user %s: %w", userID, err)
	}

	rows, nextCursor := page.SplitRows(request, rows, func(row scandb.CargoScan) page.TimeKey {
		return page.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	scans := make([]api.CargoScan, len(rows))
	for index, row := range rows {
		scans[index] = formatScan(row, language)
	}
	return api.CargoScanPage{Items: scans, NextCursor: nextCursor}, nil
}

// FailInterrupted marks the scans of a crashed server as failed.
func (s *Service) FailInterrupted(ctx context.Context) error {
	if err := s.queries.FailInterruptedScans(ctx); err != nil {
		return fmt.Errorf("fail interrupted scans: %w", err)
	}
	return nil
}

// getCurrentRow does not wait for the periodic task to notice an expired lease.
func (s *Service) getCurrentRow(ctx context.Context, ownerID, id uuid.UUID) (scandb.CargoScan, error) {
	if err := s.FailInterrupted(ctx); err != nil {
		return scandb.CargoScan{}, err
	}
	return s.getRow(ctx, ownerID, id)
}

func (s *Service) getRow(ctx context.Context, ownerID, id uuid.UUID) (scandb.CargoScan, error) {
	row, err := s.queries.GetScan(ctx, scandb.GetScanParams{ID: id, UserID: ownerID})
	if errors.Is(err, pgx.ErrNoRows) {
		return row, problem.NotFound("scan", id)
	}
	if err != nil {
		return row, fmt.Errorf("get scan %s: %w", id, err)
	}
	return row, nil
}

func formatScan(row scandb.CargoScan, language api.Language) api.CargoScan {
	items := make([]api.ScanItem, len(row.Findings))
	for index, finding := range row.Findings {
		items[index] = formatItem(row.ID, index, finding.Localize(language))
	}
	return api.CargoScan{
		ID:              row.ID,
		DestinationCode: row.DestinationCode,
		ImagePath:       row.ImagePath,
		Status:          row.Status,
		ErrorCode:       row.ErrorCode,
		HasProhibited:   slices.ContainsFunc(items, func(item api.ScanItem) bool { return item.Verdict == api.VerdictProhibited }),
		Items:           items,
		CreatedAt:       row.CreatedAt,
	}
}

// formatItem derives the id from the index, so that a replay and a later read give the same one.
func formatItem(scanID uuid.UUID, index int, item api.CheckedItem) api.ScanItem {
	return api.ScanItem{
		ID:            uuid.NewSHA1(scanID, []byte(strconv.Itoa(index))),
		ScanID:        scanID,
		Name:          item.Name,
		ItemKind:      item.ItemKind,
		Category:      item.Category,
		Verdict:       item.Verdict,
		Note:          item.Note,
		Authority:     item.Authority,
		SourceURL:     item.SourceURL,
		RuleUpdatedAt: item.RuleUpdatedAt,
		Quantity:      item.Quantity,
		DescriptionEn: item.DescriptionEn,
		HSCode:        item.HSCode,
	}
}
