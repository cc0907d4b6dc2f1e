package httpapi

import (
	"context"
	"net/http"
	"os"
	"time"

	"guixa/server/internal/api"
)

// UploadMedia implements POST /media.
func (s *Server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	media, err := s.Media.Upload(ctx, getUserID(ctx), request.Body)
	return api.UploadMedia201JSONResponse(media), err
}

// GetMedia implements GET /media/{image_path}.
func (s *Server) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	file, err := s.Media.Open(ctx, getUserID(ctx), getPrincipal(ctx).Role == api.RoleStaff, request.ImagePath)
	return imageResponse{request: getRequestState(ctx).request, file: file}, err
}

type imageResponse struct {
	request *http.Request
	file    *os.File
}

func (r imageResponse) VisitGetMediaResponse(w http.ResponseWriter) error {
	defer r.file.Close()
	w.Header().Set("Content-Type", "image/jpeg")
	w.Header().Set("X-Content-Type-Options", "nosniff")
	// An image_path never changes its content, but only the session that fetched it may reuse it.
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	w.Header().Add("Vary", "Authorization")
	http.ServeContent(w, r.request, "", time.Time{}, r.file)
	return nil
}
