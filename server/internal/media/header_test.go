package media

import (
	"bytes"
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func readValidHeader(t *testing.T, content []byte) header {
	result, err := readHeader(bytes.NewReader(content))
	require.NoError(t, err)
	return result
}

func TestReadHeader_EstimatesBytesPerPixelOfEachEncoding(t *testing.T) {
	t.Parallel()
	photo := encodePhoto(t, 8, 8)
	interlaced := encodeTransparentPNG(t)
	interlaced[28] = 1

	for _, testCase := range []struct {
		name     string
		content  []byte
		expected float64
	}{
		{"baseline 4:2:0 JPEG", photo, 1.5},
		{"progressive 4:2:0 JPEG", declareFrame(photo, markerProgressiveFrame, 8, 8), 7.5},
		{"JPEG with a stray byte before its frame", slices.Concat(photo[:2], []byte{0}, photo[2:]), 20},
		{"8-bit PNG", encodeTransparentPNG(t), 4},
		{"16-bit PNG", encodePNG(t, image.NewNRGBA64(image.Rect(0, 0, 8, 8))), 8},
		{"interlaced 8-bit PNG", declareSize(interlaced, 8, 8), 8},
	} {
		assert.Equal(t, testCase.expected, readValidHeader(t, testCase.content).decodeBytesPerPixel, testCase.name)
	}
}

func TestEstimateMemory_AdmitsCommonEncodingsAtThePixelLimit(t *testing.T) {
	t.Parallel()
	const side = 7071
	for _, content := range [][]byte{
		declareFrame(encodePhoto(t, 8, 8), markerBaselineFrame, side, side),
		declareSize(encodeTransparentPNG(t), side, side),
	} {
		assert.LessOrEqual(t, readValidHeader(t, content).estimateMemory(), int64(largeBudgetBytes))
	}
}

func TestEstimateMemory_CountsTheLargestPhotoOfTheAppAsSmall(t *testing.T) {
	t.Parallel()
	photo := declareFrame(encodePhoto(t, 8, 8), markerBaselineFrame, maxStoredSide, maxStoredSide)

	assert.LessOrEqual(t, readValidHeader(t, photo).estimateMemory(), int64(maxSmallImageBytes))
}
