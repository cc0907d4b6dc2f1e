// Package media stores and serves uploaded images.
package media

//go:generate go tool -modfile=../../tools/go.mod sqlc generate

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"mime/multipart"
	"os"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"guixa/server/internal/api"
	"guixa/server/internal/media/mediadb"
	"guixa/server/internal/problem"
	"guixa/server/internal/ratelimit"
)

// unusedRetention is how long an upload may wait to be attached to a message.
const unusedRetention = 24 * time.Hour

// Config holds the settings of uploads.
type Config struct {
	Directory      string `env:"MEDIA_DIRECTORY,notEmpty"`
	UploadsPerUser int    `env:"UPLOADS_PER_USER_PER_HOUR" envDefault:"200"`
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool    *pgxpool.Pool
	Now     func() time.Time
	Config  Config
	Limiter *ratelimit.Limiter
}

// Service implements the package's use cases.
type Service struct {
	deps      Dependencies
	queries   *mediadb.Queries
	volume    volume
	converter *converter
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, queries: mediadb.New(deps.Pool), volume: volume{root: deps.Config.Directory}, converter: newConverter()}
}

// Upload stores the image of a multipart body.
func (s *Service) Upload(ctx context.Context, userID uuid.UUID, body *multipart.Reader) (api.Media, error) {
	limit := ratelimit.Limit{Name: "uploads", PerHour: s.deps.Config.UploadsPerUser, Code: api.ErrorCodeUploadRateLimited}
	if err := s.deps.Limiter.CountAttempt(ctx, limit, userID.String()); err != nil {
		return api.Media{}, err
	}
	form, err := s.ReadForm(body)
	if err != nil {
		return api.Media{}, err
	}
	defer form.Close()
	imagePath, err := s.StoreImage(ctx, userID, form)
	return api.Media{ImagePath: imagePath}, err
}

// StoreImage stores the form's image as an upright JPEG without metadata, and returns its image_path.
func (s *Service) StoreImage(ctx context.Context, userID uuid.UUID, form *Form) (string, error) {
	if !form.HasImage() {
		return "", problem.InvalidField(imageField, api.FieldErrorCodeRequired)
	}
	content, err := s.converter.convertToJPEG(ctx, form.image)
	if err != nil {
		return "", err
	}
	imagePath := uuid.NewString() + ".jpg"
	if err := s.volume.writeImage(userID, imagePath, content); err != nil {
		return "", newStorageError(err)
	}
	err = s.queries.InsertMedia(ctx, mediadb.InsertMediaParams{ImagePath: imagePath, UserID: userID, CreatedAt: s.deps.Now()})
	if err != nil {
		return "", errors.Join(fmt.Errorf("insert media %s: %w", imagePath, err), s.volume.removeImage(userID, imagePath))
	}
	return imagePath, nil
}

// Open returns an image to its owner, or to staff when an order links its scan. The caller closes the file.
func (s *Service) Open(ctx context.Context, userID uuid.UUID, isStaff bool, imagePath string) (*os.File, error) {
	row, err := s.queries.GetReadableMedia(ctx, mediadb.GetReadableMediaParams{ImagePath: imagePath, UserID: userID, IsStaff: isStaff})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, problem.NotFound("image", imagePath)
	}
	if err != nil {
		return nil, fmt.Errorf("get media %s: %w", imagePath, err)
	}
	file, err := os.Open(s.volume.getImageFile(row.UserID, row.ImagePath))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, problem.NotFound("image", imagePath)
	}
	if err != nil {
		return nil, newStorageError(err)
	}
	return file, nil
}

// ReadImage returns the JPEG of an imagePath that a scan or message of the owner holds.
func (s *Service) ReadImage(ownerID uuid.UUID, imagePath string) ([]byte, error) {
	content, err := os.ReadFile(s.volume.getImageFile(ownerID, imagePath))
	if err != nil {
		return nil, newStorageError(err)
	}
	return content, nil
}

// DeleteImages removes those of the owner's imagePaths that no scan or message uses.
func (s *Service) DeleteImages(ctx context.Context, ownerID uuid.UUID, imagePaths []string) error {
	rows, err := s.queries.DeleteUnusedMediaByPath(ctx, mediadb.DeleteUnusedMediaByPathParams{UserID: ownerID, ImagePaths: imagePaths})
	if err != nil {
		return fmt.Errorf("delete media of user %s: %w", ownerID, err)
	}
	return s.removeFiles(rows)
}

// DeleteUnused removes old uploads that no scan or message uses, and the temporary files of a crashed server.
func (s *Service) DeleteUnused(ctx context.Context) error {
	cutoff := s.deps.Now().Add(-unusedRetention)
	rows, err := s.queries.DeleteUnusedMedia(ctx, cutoff)
	if err != nil {
		return fmt.Errorf("delete unused media: %w", err)
	}
	return errors.Join(s.removeFiles(rows), s.volume.removeTemporaryFiles(cutoff))
}

// DeleteOrphanedFiles removes old files that have no row, which a crash or a failed removal leaves behind.
func (s *Service) DeleteOrphanedFiles(ctx context.Context) error {
	const usersPerQuery = 200
	userIDs, err := s.volume.listUserIDs()
	failures := []error{err}
	for batch := range slices.Chunk(userIDs, usersPerQuery) {
		failures = append(failures, s.deleteOrphanedFilesOfUsers(ctx, batch))
	}
	return errors.Join(failures...)
}

func (s *Service) deleteOrphanedFilesOfUsers(ctx context.Context, userIDs []uuid.UUID) error {
	var failures []error
	fileByImagePath := map[string]string{}
	for _, userID := range userIDs {
		imagePaths, err := listNames(s.volume.getUserDirectory(userID))
		failures = append(failures, err)
		for _, imagePath := range imagePaths {
			fileByImagePath[imagePath] = s.volume.getImageFile(userID, imagePath)
		}
	}
	unknownPaths, err := s.queries.ListUnknownImagePaths(ctx, slices.Collect(maps.Keys(fileByImagePath)))
	if err != nil {
		return fmt.Errorf("look up %d image paths: %w", len(fileByImagePath), err)
	}
	for _, imagePath := range unknownPaths {
		// A recent file may be an upload whose row is about to be inserted.
		failures = append(failures, removeOldFile(fileByImagePath[imagePath], s.deps.Now().Add(-unusedRetention)))
	}
	return errors.Join(failures...)
}

// DeleteUserFiles removes every file of a deleted user.
func (s *Service) DeleteUserFiles(userID uuid.UUID) error {
	return os.RemoveAll(s.volume.getUserDirectory(userID))
}

func (s *Service) removeFiles(rows []mediadb.Media) error {
	var failures []error
	for _, row := range rows {
		failures = append(failures, s.volume.removeImage(row.UserID, row.ImagePath))
	}
	return errors.Join(failures...)
}

func newStorageError(cause error) error {
	return problem.Wrap(cause, api.ErrorCodeStorageUnavailable, "the media volume is full or unavailable")
}
