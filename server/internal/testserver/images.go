package testserver

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"

	"guixa/server/internal/api"
)

// NewJPEG returns a black photo.
func NewJPEG(width, height int) []byte {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil); err != nil {
		panic(err)
	}
	return encoded.Bytes()
}

// FormField is one part of a multipart body.
type FormField struct {
	Name    string
	Content []byte
}

// NewMultipartBody returns a body with fields in the given order.
func NewMultipartBody(fields ...FormField) RawBody {
	var content bytes.Buffer
	writer := multipart.NewWriter(&content)
	// Writes to a bytes.Buffer cannot fail.
	for _, field := range fields {
		part, _ := writer.CreateFormField(field.Name)
		_, _ = part.Write(field.Content)
	}
	_ = writer.Close()
	return RawBody{ContentType: writer.FormDataContentType(), Content: content.Bytes()}
}

// PostImage sends content to POST /media.
func (c *Client) PostImage(content []byte) Response {
	c.t.Helper()
	return c.Post("/media", NewMultipartBody(FormField{"image", content}))
}

// UploadImage stores a small photo, and returns its image_path.
func (c *Client) UploadImage() string {
	c.t.Helper()
	return Decode[api.Media](c.PostImage(NewJPEG(64, 48))).ImagePath
}
