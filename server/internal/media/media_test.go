package media_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/media"
	"guixa/server/internal/testserver"
)

// listFiles returns the name of each stored or temporary file.
func listFiles(t *testing.T, server *testserver.Server) []string {
	files, err := filepath.Glob(filepath.Join(server.Settings.Media.Directory, "*", "*"))
	require.NoError(t, err)
	for index, file := range files {
		files[index] = filepath.Base(file)
	}
	return files
}

// padPhoto returns a valid JPEG of exactly byteCount bytes.
func padPhoto(byteCount int) []byte {
	photo := testserver.NewJPEG(8, 8)
	return slices.Concat(photo, make([]byte, byteCount-len(photo)))
}

func TestGetMedia_ServesAnUploadToItsOwnerForPrivateCaching(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewSender()

	response := client.Get("/media/" + client.UploadImage())

	_, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Contains(t, response.Header.Get("Cache-Control"), "private")
}

func TestGetMedia_HidesAnImageFromOtherUsersAndStaff(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	path := "/media/" + server.NewSender().CreateScan("JP").ImagePath

	server.NewSender().Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	server.NewStaff().Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestGetMedia_ServesOnlyStaffTheScanThatAnOrderLinks(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.NewSender()
	input := owner.NewOrderInput()
	scan := owner.CreateScan(input.Receiver.CountryCode)
	input.ScanID = scan.ID
	owner.Post("/orders", input).RequireSuccess()

	server.NewStaff().Get("/media/" + scan.ImagePath).RequireSuccess()
	server.NewSender().Get("/media/"+scan.ImagePath).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUploadMedia_AcceptsAtMost12MB(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()

	accepted := testserver.Decode[api.Media](client.PostImage(padPhoto(media.MaxImageBytes)))
	client.PostImage(padPhoto(media.MaxImageBytes+1)).RequireProblem(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)

	assert.Equal(t, []string{accepted.ImagePath}, listFiles(t, server))
}

func TestUploadMedia_RejectsOtherContentAndKeepsNoFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.NewSender().PostImage([]byte("<svg/>")).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeImageUnsupported)

	assert.Empty(t, listFiles(t, server))
}

func TestUploadMedia_RejectsATruncatedBodyAndKeepsNoFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	body := testserver.NewMultipartBody(testserver.FormField{Name: "image", Content: testserver.NewJPEG(64, 64)})
	body.Content = body.Content[:len(body.Content)/2]

	server.NewSender().Post("/media", body).RequireProblem(http.StatusBadRequest, api.ErrorCodeMalformedRequest)

	assert.Empty(t, listFiles(t, server))
}

func TestUploadMedia_RequiresExactlyOneImage(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewSender()
	image := testserver.FormField{Name: "image", Content: testserver.NewJPEG(8, 8)}

	client.Post("/media", testserver.NewMultipartBody(testserver.FormField{Name: "photo"})).RequireFieldError("image", api.FieldErrorCodeRequired)
	client.Post("/media", testserver.NewMultipartBody(image, image)).RequireFieldError("image", api.FieldErrorCodeTooMany)
}

func TestUploadMedia_ReportsAnUnwritableVolumeAndKeepsNoFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	// A file in place of the user's directory stops the write even for root.
	require.NoError(t, os.WriteFile(filepath.Join(server.Settings.Media.Directory, client.User.ID.String()), nil, 0o600))

	client.PostImage(testserver.NewJPEG(8, 8)).RequireProblem(http.StatusInsufficientStorage, api.ErrorCodeStorageUnavailable)

	assert.Empty(t, listFiles(t, server))
}

func TestUploadMedia_LimitsUploadsPerUser(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.WithSetting("UPLOADS_PER_USER_PER_HOUR", "1")).NewSender()
	client.UploadImage()

	client.PostImage(testserver.NewJPEG(8, 8)).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeUploadRateLimited)
}

func TestDeleteUnused_KeepsOnlyRecentAndUsedImages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewSender()
	scanned := client.CreateScan("JP").ImagePath
	client.UploadImage()
	require.NoError(t, os.WriteFile(filepath.Join(server.Settings.Media.Directory, "tmp", "left-by-a-crash"), nil, 0o600))
	server.Clock.Advance(25 * time.Hour)
	recent := client.UploadImage()

	require.NoError(t, server.Services.Media.DeleteUnused(t.Context()))

	assert.ElementsMatch(t, []string{scanned, recent}, listFiles(t, server))
}

func TestDeleteOrphanedFiles_RemovesOnlyOldFilesWithoutARow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stored := server.NewSender().UploadImage()
	deletedClient := server.NewSender()
	deletedClient.UploadImage()
	recent := deletedClient.UploadImage()
	_, err := server.Pool.Exec(t.Context(), "DELETE FROM users WHERE id = $1", deletedClient.User.ID)
	require.NoError(t, err)
	server.Clock.Advance(25 * time.Hour)
	recentFile := filepath.Join(server.Settings.Media.Directory, deletedClient.User.ID.String(), recent)
	require.NoError(t, os.Chtimes(recentFile, time.Time{}, server.Clock.Now()))

	require.NoError(t, server.Services.Media.DeleteOrphanedFiles(t.Context()))

	assert.ElementsMatch(t, []string{stored, recent}, listFiles(t, server))
}
