package media

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"slices"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

const (
	// MaxImageBytes is the size limit of an upload.
	MaxImageBytes = 12 << 20
	maxValueBytes = 256
	imageField    = "image"
)

// Form is a multipart body whose image is spooled to disk.
type Form struct {
	Values map[string]string
	image  *os.File
}

// HasImage reports whether the body had an image field.
func (f *Form) HasImage() bool {
	return f.image != nil
}

// Close removes the spooled image.
func (f *Form) Close() {
	if f.HasImage() {
		discardTemporaryFile(f.image)
	}
}

// ReadForm reads the image and the text fields valueNames, in any order. The caller closes the Form.
func (s *Service) ReadForm(body *multipart.Reader, valueNames ...string) (*Form, error) {
	form := &Form{Values: map[string]string{}}
	for {
		part, err := body.NextPart()
		if err == io.EOF { //nolint:errorlint // A truncated body yields a wrapped io.EOF.
			return form, nil
		}
		switch {
		case err != nil:
		case part.FormName() == imageField:
			err = form.spoolImage(s.volume, part)
		case slices.Contains(valueNames, part.FormName()):
			err = form.readValue(part)
		}
		if err != nil {
			form.Close()
			return nil, classifyFormError(err)
		}
	}
}

func (f *Form) spoolImage(volume volume, part *multipart.Part) (err error) {
	if f.HasImage() {
		return problem.InvalidField(imageField, api.FieldErrorCodeTooMany)
	}
	if f.image, err = volume.createTemporaryFile(); err != nil {
		return err
	}
	_, err = io.Copy(f.image, http.MaxBytesReader(nil, part, MaxImageBytes))
	return err
}

func (f *Form) readValue(part *multipart.Part) error {
	value, err := io.ReadAll(io.LimitReader(part, maxValueBytes+1))
	if len(value) > maxValueBytes {
		return problem.InvalidField(part.FormName(), api.FieldErrorCodeInvalid)
	}
	f.Values[part.FormName()] = string(value)
	return err
}

func classifyFormError(err error) error {
	if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		return err
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(api.ErrorCodeImageTooLarge, "image must be at most %d bytes", MaxImageBytes)
	}
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return newStorageError(err)
	}
	return problem.New(api.ErrorCodeMalformedRequest, "the multipart body is incomplete or malformed")
}
