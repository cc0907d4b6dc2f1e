package media

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
)

const directoryMode = 0o750

// volume is the media directory. It has a directory for each user, and one for files that are being written.
type volume struct {
	root string
}

func (v volume) getUserDirectory(userID uuid.UUID) string {
	return filepath.Join(v.root, userID.String())
}

func (v volume) getImageFile(userID uuid.UUID, imagePath string) string {
	return filepath.Join(v.getUserDirectory(userID), imagePath)
}

// getTemporaryDirectory is on the volume, because a rename cannot cross file systems and /tmp may be memory.
func (v volume) getTemporaryDirectory() string {
	return filepath.Join(v.root, "tmp")
}

func (v volume) createTemporaryFile() (*os.File, error) {
	if err := os.MkdirAll(v.getTemporaryDirectory(), directoryMode); err != nil {
		return nil, err
	}
	return os.CreateTemp(v.getTemporaryDirectory(), "")
}

// discardTemporaryFile ignores errors, because removeTemporaryFiles collects what it leaves.
func discardTemporaryFile(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}

// writeImage creates the whole file or none of it.
func (v volume) writeImage(userID uuid.UUID, imagePath string, content []byte) error {
	file, err := v.createTemporaryFile()
	if err != nil {
		return err
	}
	defer discardTemporaryFile(file)
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close(), os.MkdirAll(v.getUserDirectory(userID), directoryMode)); err != nil {
		return err
	}
	return os.Rename(file.Name(), v.getImageFile(userID, imagePath))
}

func (v volume) removeImage(userID uuid.UUID, imagePath string) error {
	return ignoreMissingFile(os.Remove(v.getImageFile(userID, imagePath)))
}

// listUserIDs returns each user who has a directory.
func (v volume) listUserIDs() ([]uuid.UUID, error) {
	names, err := listNames(v.root)
	var userIDs []uuid.UUID
	for _, name := range names {
		if userID, err := uuid.Parse(name); err == nil {
			userIDs = append(userIDs, userID)
		}
	}
	return userIDs, err
}

func (v volume) removeTemporaryFiles(modifiedBefore time.Time) error {
	names, err := listNames(v.getTemporaryDirectory())
	failures := []error{err}
	for _, name := range names {
		failures = append(failures, removeOldFile(filepath.Join(v.getTemporaryDirectory(), name), modifiedBefore))
	}
	return errors.Join(failures...)
}

// listNames treats a missing directory as empty.
func listNames(directory string) ([]string, error) {
	entries, err := os.ReadDir(directory)
	names := make([]string, len(entries))
	for index, entry := range entries {
		names[index] = entry.Name()
	}
	return names, ignoreMissingFile(err)
}

func removeOldFile(file string, modifiedBefore time.Time) error {
	info, err := os.Stat(file)
	if err == nil && info.ModTime().Before(modifiedBefore) {
		err = os.Remove(file)
	}
	return ignoreMissingFile(err)
}

func ignoreMissingFile(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
