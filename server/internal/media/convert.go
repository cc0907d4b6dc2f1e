package media

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"
	"runtime/debug"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

const (
	maxPixelCount = 50_000_000
	// maxInputSide is the limit of JPEG. Resizing a longer PNG would allocate gigabytes of filter weights.
	maxInputSide  = 65_535
	maxStoredSide = 2048
	jpegQuality   = 85
	// maxSmallImageBytes admits each photo that the app sends, and smallBudgetBytes five typical ones.
	maxSmallImageBytes = 16 << 20
	smallBudgetBytes   = 32 << 20
	// largeBudgetBytes admits a baseline JPEG or an 8-bit PNG of maxPixelCount.
	largeBudgetBytes = 310_000_000
)

// converter bounds the memory of the images that are converted at once.
// Large images have a budget of their own, so that the app's photos never queue behind them.
type converter struct {
	smallBudget *semaphore.Weighted
	largeBudget *semaphore.Weighted
}

func newConverter() *converter {
	return &converter{smallBudget: semaphore.NewWeighted(smallBudgetBytes), largeBudget: semaphore.NewWeighted(largeBudgetBytes)}
}

// convertToJPEG returns the JPEG or PNG in file as an upright JPEG of at most maxStoredSide, without metadata.
func (c *converter) convertToJPEG(ctx context.Context, file io.ReaderAt) ([]byte, error) {
	header, err := readHeader(file)
	if err != nil {
		return nil, newUnsupportedError(err)
	}
	if int64(header.Width)*int64(header.Height) > maxPixelCount || max(header.Width, header.Height) > maxInputSide {
		return nil, problem.New(api.ErrorCodeImageTooManyPixels, "image must have at most %d pixels and %d on a side, got %d x %d",
			maxPixelCount, maxInputSide, header.Width, header.Height)
	}
	release, err := c.reserveMemory(ctx, header.estimateMemory())
	if err != nil {
		return nil, err
	}
	defer release()

	source, err := header.decode(newFileReader(file))
	if err != nil {
		return nil, newUnsupportedError(err)
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, normalizeImage(source, header.orientation), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

// reserveMemory waits until byteCount fits in its budget, and refuses a byteCount that never will.
func (c *converter) reserveMemory(ctx context.Context, byteCount int64) (release func(), err error) {
	if byteCount > largeBudgetBytes {
		return nil, problem.New(api.ErrorCodeImageTooManyPixels,
			"image must convert within %d bytes of memory, but its size and encoding need %d", largeBudgetBytes, byteCount)
	}
	budget, isLarge := c.smallBudget, byteCount > maxSmallImageBytes
	if isLarge {
		budget = c.largeBudget
	}
	if err := budget.Acquire(ctx, byteCount); err != nil {
		return nil, fmt.Errorf("wait for %d bytes of memory: %w", byteCount, err)
	}
	return func() {
		if isLarge {
			// Otherwise the next image is allocated while the collector still holds this one.
			debug.FreeOSMemory()
		}
		budget.Release(byteCount)
	}, nil
}

// normalizeImage resizes first, so that the other steps copy only a small image.
func normalizeImage(source image.Image, orientation int) image.Image {
	_, isPhoto := source.(*image.YCbCr)
	result := source
	if size := source.Bounds().Size(); max(size.X, size.Y) > maxStoredSide {
		result = imaging.Fit(source, maxStoredSide, maxStoredSide, imaging.Linear)
	}
	if !isPhoto {
		result = imaging.OverlayCenter(imaging.New(result.Bounds().Dx(), result.Bounds().Dy(), color.White), result, 1)
	}
	if transform, ok := transformByOrientation[orientation]; ok {
		result = transform(result)
	}
	if opaque, ok := result.(*image.NRGBA); ok {
		// Opaque pixels are the same in both types, and the encoder has a fast path only for RGBA.
		return (*image.RGBA)(opaque)
	}
	return result
}

func newFileReader(file io.ReaderAt) *bufio.Reader {
	const bufferBytes = 64 << 10
	return bufio.NewReaderSize(io.NewSectionReader(file, 0, MaxImageBytes), bufferBytes)
}

func newUnsupportedError(cause error) error {
	return problem.Wrap(cause, api.ErrorCodeImageUnsupported, "image must be a complete JPEG or PNG")
}
