package media

import (
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
)

const rgbaBytesPerPixel = 4

// header is what is known about an image before its pixels are decoded.
type header struct {
	image.Config
	orientation int
	decode      func(io.Reader) (image.Image, error)
	// decodeBytesPerPixel is what decode allocates, its working memory included.
	decodeBytesPerPixel float64
}

// readHeader names the two decoders, because image.Decode also accepts every format that a dependency registers.
func readHeader(file io.ReaderAt) (h header, err error) {
	if h.Config, err = jpeg.DecodeConfig(newFileReader(file)); err == nil {
		h.decode, h.decodeBytesPerPixel = jpeg.Decode, estimateJPEGBytesPerPixel(file, h.ColorModel)
		h.orientation = readOrientation(newFileReader(file))
	} else if h.Config, err = png.DecodeConfig(newFileReader(file)); err == nil {
		h.decode = png.Decode
		h.decodeBytesPerPixel, err = estimatePNGBytesPerPixel(file)
	}
	if err == nil && min(h.Width, h.Height) == 0 {
		err = fmt.Errorf("image is %d x %d pixels", h.Width, h.Height)
	}
	return h, err
}

// estimateMemory returns the bytes that decoding and normalizeImage allocate.
func (h header) estimateMemory() int64 {
	scale := min(1, maxStoredSide/float64(max(h.Width, h.Height)))
	storedCopyBytes := rgbaBytesPerPixel * scale * scale
	bytesPerPixel := h.decodeBytesPerPixel
	if scale < 1 {
		// Resizing scales the width into one copy, and then the height into another.
		bytesPerPixel += rgbaBytesPerPixel*scale + storedCopyBytes
	}
	if h.ColorModel != color.YCbCrModel {
		// The white background, and the overlay on it.
		bytesPerPixel += 2 * storedCopyBytes
	}
	if transformByOrientation[h.orientation] != nil {
		bytesPerPixel += storedCopyBytes
	}
	return int64(bytesPerPixel * float64(h.Width) * float64(h.Height))
}

func estimateJPEGBytesPerPixel(file io.ReaderAt, model color.Model) float64 {
	const maxSamplesPerPixel, coefficientBytes = 4, 4
	// A frame header that readSegments cannot reach counts as the most expensive kind.
	samplesPerPixel, isProgressive := float64(maxSamplesPerPixel), true
	for marker, content := range readSegments(newFileReader(file)) {
		if marker <= markerProgressiveFrame {
			samplesPerPixel, isProgressive = countSamplesPerPixel(content), marker == markerProgressiveFrame
			break
		}
	}
	bytesPerPixel := samplesPerPixel
	if isProgressive {
		bytesPerPixel += coefficientBytes * samplesPerPixel
	}
	if model == color.RGBAModel || model == color.CMYKModel {
		bytesPerPixel += rgbaBytesPerPixel
	}
	return bytesPerPixel
}

// countSamplesPerPixel reads the chroma subsampling from a frame header: 1.5 for 4:2:0, and 3 for 4:4:4.
func countSamplesPerPixel(frame []byte) float64 {
	const firstFactorsOffset, componentBytes = 7, 3
	totalBlockCount, maxBlockCount := 0, 1
	for offset := firstFactorsOffset; offset < len(frame); offset += componentBytes {
		blockCount := int(frame[offset]>>4) * int(frame[offset]&0x0F)
		totalBlockCount, maxBlockCount = totalBlockCount+blockCount, max(maxBlockCount, blockCount)
	}
	return float64(totalBlockCount) / float64(maxBlockCount)
}

// estimatePNGBytesPerPixel assumes four channels, to which a transparency chunk expands even a grey image.
func estimatePNGBytesPerPixel(file io.ReaderAt) (float64, error) {
	const bitDepthOffset, interlaceOffset = 24, 28
	var start [interlaceOffset + 1]byte
	if _, err := file.ReadAt(start[:], 0); err != nil {
		return 0, err
	}
	bytesPerPixel := float64(rgbaBytesPerPixel)
	if start[bitDepthOffset] == 16 {
		bytesPerPixel *= 2
	}
	if start[interlaceOffset] != 0 {
		// Each pass is decoded into an image of its own, and then merged.
		bytesPerPixel *= 2
	}
	return bytesPerPixel, nil
}
