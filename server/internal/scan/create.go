package scan

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"guixa/server/internal/address"
	"guixa/server/internal/api"
	"guixa/server/internal/generation"
	"guixa/server/internal/media"
	"guixa/server/internal/problem"
	"guixa/server/internal/ratelimit"
	"guixa/server/internal/scan/scandb"
	"guixa/server/internal/sse"
)

const idField, destinationField = "id", "destination_code"

// upload is a valid POST /scans.
type upload struct {
	id              uuid.UUID
	userID          uuid.UUID
	destinationCode string
	form            *media.Form
}

// Create starts the scan in a multipart body, or replays or restarts the one with its id, and returns its events.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, body *multipart.Reader, language api.Language) (<-chan sse.Event, error) {
	form, err := s.deps.Media.ReadForm(body, idField, destinationField)
	if err != nil {
		return nil, err
	}
	defer form.Close()
	request, err := parseUpload(userID, form)
	if err != nil {
		return nil, err
	}

	row, isClaimed, err := s.claimAttempt(ctx, request)
	if err != nil {
		return nil, err
	}
	job := &analysis{service: s, row: row, language: language}
	if isClaimed {
		return generation.Start(ctx, s.deps.Runner, job, row.Attempt), nil
	}
	return generation.Replay(ctx, job, row.Attempt), nil
}

func parseUpload(userID uuid.UUID, form *media.Form) (upload, error) {
	var fields problem.Fields
	for _, field := range []string{idField, destinationField} {
		if form.Values[field] == "" {
			fields.Add(field, api.FieldErrorCodeRequired)
		}
	}
	if err := fields.Err(); err != nil {
		return upload{}, err
	}
	id, err := uuid.Parse(form.Values[idField])
	if err != nil || id == uuid.Nil {
		return upload{}, problem.InvalidField(idField, api.FieldErrorCodeInvalid)
	}
	request := upload{id: id, userID: userID, destinationCode: form.Values[destinationField], form: form}
	return request, address.ValidateDestination(destinationField, request.destinationCode)
}

// claimAttempt returns the scan, and whether this request is the one that runs it.
func (s *Service) claimAttempt(ctx context.Context, request upload) (row scandb.CargoScan, isClaimed bool, err error) {
	row, err = s.getCurrentRow(ctx, request.userID, request.id)
	switch {
	case problem.GetCode(err) == api.ErrorCodeNotFound:
		row, err = s.insertScan(ctx, request)
	case err != nil:
		return row, false, err
	case row.DestinationCode != request.destinationCode:
		return row, false, newIDConflictError(request.id)
	case row.Status == api.ScanStatusFailed:
		row, err = s.restartScan(ctx, request, row)
	default:
		return row, false, nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return row, err == nil, err
	}

	// A concurrent request claimed the attempt, or the id is another user's.
	row, err = s.getRow(ctx, request.userID, request.id)
	if problem.GetCode(err) == api.ErrorCodeNotFound || err == nil && row.DestinationCode != request.destinationCode {
		err = newIDConflictError(request.id)
	}
	return row, false, err
}

func (s *Service) insertScan(ctx context.Context, request upload) (scandb.CargoScan, error) {
	imagePath, err := s.prepareAttempt(ctx, request, "")
	if err != nil {
		return scandb.CargoScan{}, err
	}
	row, err := s.queries.InsertScan(ctx, scandb.InsertScanParams{
		ID: request.id, UserID: request.userID, DestinationCode: request.destinationCode, ImagePath: imagePath,
		LeaseDuration: generation.LeaseDuration, CreatedAt: s.deps.Now(),
	})
	if err != nil {
		return row, fmt.Errorf("insert scan %s: %w", request.id, err)
	}
	return row, nil
}

func (s *Service) restartScan(ctx context.Context, request upload, failed scandb.CargoScan) (scandb.CargoScan, error) {
	imagePath, err := s.prepareAttempt(ctx, request, failed.ImagePath)
	if err != nil {
		return failed, err
	}
	row, err := s.queries.RestartFailedScan(ctx, scandb.RestartFailedScanParams{
		ID: failed.ID, UserID: failed.UserID, Attempt: failed.Attempt, ImagePath: imagePath, LeaseDuration: generation.LeaseDuration,
	})
	if err != nil {
		return row, fmt.Errorf("restart scan %s: %w", failed.ID, err)
	}
	return row, nil
}

// prepareAttempt counts an attempt and returns its image_path. An uploaded image replaces storedImagePath.
func (s *Service) prepareAttempt(ctx context.Context, request upload, storedImagePath string) (string, error) {
	limit := ratelimit.Limit{Name: "scans", PerHour: s.deps.Config.ScansPerUser, Code: api.ErrorCodeScanRateLimited}
	if err := s.deps.Limiter.CountAttempt(ctx, limit, request.userID.String()); err != nil {
		return "", err
	}
	if storedImagePath != "" && !request.form.HasImage() {
		return storedImagePath, nil
	}
	return s.deps.Media.StoreImage(ctx, request.userID, request.form)
}

func newIDConflictError(id uuid.UUID) error {
	return problem.New(api.ErrorCodeIDConflict, "id %s names a different scan", id)
}
