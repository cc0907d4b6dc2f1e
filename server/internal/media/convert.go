package media

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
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
	// smallPixelBudget admits four of the largest photos that the app sends.
	smallPixelBudget = 4 * maxStoredSide * maxStoredSide
)

// converter bounds memory by bounding the pixels that are decoded at once.
// Images that need resizing have a budget of their own, so that the app's photos never queue behind them.
type converter struct {
	smallPixels *semaphore.Weighted
	largePixels *semaphore.Weighted
}

func newConverter() *converter {
	return &converter{smallPixels: semaphore.NewWeighted(smallPixelBudget), largePixels: semaphore.NewWeighted(maxPixelCount)}
}

// convertToJPEG returns the JPEG or PNG in file as an upright JPEG of at most maxStoredSide, without metadata.
func (c *converter) convertToJPEG(ctx context.Context, file io.ReaderAt) ([]byte, error) {
	config, decode, err := readHeader(file)
	if err != nil {
		return nil, newUnsupportedError(err)
	}
	longestSide, pixelCount := max(config.Width, config.Height), int64(config.Width)*int64(config.Height)
	if pixelCount > maxPixelCount || longestSide > maxInputSide {
		return nil, problem.New(api.ErrorCodeImageTooManyPixels, "image must have at most %d pixels and %d on a side, got %d x %d",
			maxPixelCount, maxInputSide, config.Width, config.Height)
	}

	budget := c.smallPixels
	if longestSide > maxStoredSide {
		budget = c.largePixels
	}
	if err := budget.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer budget.Release(pixelCount)
	if longestSide > maxStoredSide {
		// Otherwise the next image is allocated while the collector still holds this one.
		defer debug.FreeOSMemory()
	}

	source, err := decode(newFileReader(file))
	if err != nil {
		return nil, newUnsupportedError(err)
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, normalizeImage(source, readOrientation(newFileReader(file))), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

// readHeader names the two decoders, because image.Decode also accepts every format that a dependency registers.
func readHeader(file io.ReaderAt) (config image.Config, decode func(io.Reader) (image.Image, error), err error) {
	if config, err = jpeg.DecodeConfig(newFileReader(file)); err == nil {
		decode = jpeg.Decode
	} else if config, err = png.DecodeConfig(newFileReader(file)); err == nil {
		decode = png.Decode
	}
	if err == nil && min(config.Width, config.Height) == 0 {
		err = fmt.Errorf("image is %d x %d pixels", config.Width, config.Height)
	}
	return config, decode, err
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
