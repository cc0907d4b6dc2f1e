package media

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

// encodePhoto returns a white JPEG whose top left corner is black.
func encodePhoto(t testing.TB, width, height int) []byte {
	photo := imaging.Paste(imaging.New(width, height, color.White), imaging.New(width/2, height/2, color.Black), image.Point{})
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))
	return encoded.Bytes()
}

func encodePNG(t testing.TB, source image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

func encodeTransparentPNG(t testing.TB) []byte {
	return encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8)))
}

// addOrientation inserts an EXIF segment that has one tag.
func addOrientation(photo []byte, order binary.AppendByteOrder, orientation uint16) []byte {
	exif := []byte("Exif\x00\x00MM")
	if order == binary.LittleEndian {
		exif = []byte("Exif\x00\x00II")
	}
	exif = order.AppendUint32(order.AppendUint16(exif, 42), 8)
	exif = order.AppendUint16(order.AppendUint16(order.AppendUint16(exif, 1), 0x0112), 3)
	exif = append(order.AppendUint16(order.AppendUint32(exif, 1), orientation), make([]byte, 6)...)
	return slices.Concat(photo[:2], []byte{0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif, photo[2:])
}

// declareSize rewrites the header of a PNG, and leaves its pixels as they are.
func declareSize(content []byte, width, height uint32) []byte {
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

// declareFrame returns a copy of a baseline JPEG with another frame type and size, and the same pixels.
func declareFrame(photo []byte, marker, width, height uint16) []byte {
	content := slices.Clone(photo)
	beforeFrame, _, _ := bytes.Cut(content, []byte{0xFF, 0xC0})
	frame := content[len(beforeFrame):]
	binary.BigEndian.PutUint16(frame, marker)
	binary.BigEndian.PutUint16(frame[5:], height)
	binary.BigEndian.PutUint16(frame[7:], width)
	return content
}

func convertAndDecode(t *testing.T, content []byte) image.Image {
	converted, err := newConverter().convertToJPEG(t.Context(), bytes.NewReader(content))
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(converted))
	require.NoError(t, err)
	return decoded
}

func findBlackCorner(photo image.Image) image.Point {
	last := photo.Bounds().Max.Sub(image.Pt(1, 1))
	corners := []image.Point{{0, 0}, {last.X, 0}, {0, last.Y}, last}
	return corners[slices.IndexFunc(corners, func(corner image.Point) bool { return getBrightness(photo, corner) < 128 })]
}

func getBrightness(photo image.Image, point image.Point) uint8 {
	return color.GrayModel.Convert(photo.At(point.X, point.Y)).(color.Gray).Y
}

func TestConvertToJPEG_AppliesEachOrientation(t *testing.T) {
	t.Parallel()
	for _, order := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
		for orientation := range uint16(10) {
			content := addOrientation(encodePhoto(t, 64, 32), order, orientation)
			expected, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
			require.NoError(t, err)

			actual := convertAndDecode(t, content)

			assert.Equal(t, expected.Bounds(), actual.Bounds(), "orientation %d", orientation)
			assert.Equal(t, findBlackCorner(expected), findBlackCorner(actual), "orientation %d", orientation)
		}
	}
}

func TestConvertToJPEG_DropsEXIF(t *testing.T) {
	t.Parallel()

	actual, err := newConverter().convertToJPEG(t.Context(), bytes.NewReader(addOrientation(encodePhoto(t, 8, 8), binary.BigEndian, 1)))

	require.NoError(t, err)
	assert.NotContains(t, string(actual), "Exif")
}

func TestConvertToJPEG_ShrinksOnlyLargeImages(t *testing.T) {
	t.Parallel()
	for size, expected := range map[image.Point]image.Point{{4096, 64}: {2048, 32}, {2, 9000}: {1, 2048}, {300, 200}: {300, 200}} {
		assert.Equal(t, expected, convertAndDecode(t, encodePhoto(t, size.X, size.Y)).Bounds().Size())
	}
}

func TestConvertToJPEG_DrawsTransparencyOnWhite(t *testing.T) {
	t.Parallel()

	assert.EqualValues(t, 255, getBrightness(convertAndDecode(t, encodeTransparentPNG(t)), image.Point{}))
}

func TestConvertToJPEG_RejectsUnusableContent(t *testing.T) {
	t.Parallel()
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	photo := encodePhoto(t, 256, 256)

	for _, testCase := range []struct {
		name     string
		content  []byte
		expected api.ErrorCode
	}{
		{"empty", nil, api.ErrorCodeImageUnsupported},
		{"HEIC", []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), api.ErrorCodeImageUnsupported},
		{"GIF", animation.Bytes(), api.ErrorCodeImageUnsupported},
		{"truncated JPEG", photo[:len(photo)/2], api.ErrorCodeImageUnsupported},
		{"over 50 megapixels", declareSize(encodeTransparentPNG(t), 10_000, 5_001), api.ErrorCodeImageTooManyPixels},
		{"16-bit PNG of 50 megapixels", declareSize(encodePNG(t, image.NewGray16(image.Rect(0, 0, 8, 8))), 10_000, 5_000), api.ErrorCodeImageTooManyPixels},
		{"progressive JPEG of 50 megapixels", declareFrame(photo, markerProgressiveFrame, 10_000, 5_000), api.ErrorCodeImageTooManyPixels},
		{"one long row", declareSize(encodeTransparentPNG(t), 40_000_000, 1), api.ErrorCodeImageTooManyPixels},
	} {
		_, err := newConverter().convertToJPEG(t.Context(), bytes.NewReader(testCase.content))

		assert.Equal(t, testCase.expected, problem.GetCode(err), testCase.name)
	}
}

func FuzzReadOrientation_FindsATagOnlyInEXIF(f *testing.F) {
	f.Add(encodePhoto(f, 2, 2))
	f.Add(addOrientation([]byte{0xFF, 0xD8}, binary.BigEndian, 6))
	f.Add(addOrientation([]byte{0xFF, 0xD8}, binary.LittleEndian, 8))
	f.Fuzz(func(t *testing.T, content []byte) {
		if readOrientation(bytes.NewReader(content)) != 0 {
			assert.Contains(t, string(content), "Exif")
		}
	})
}

func BenchmarkConvertToJPEG(b *testing.B) {
	for _, size := range []image.Point{{2048, 1536}, {4032, 3024}, {8160, 6120}} {
		b.Run(fmt.Sprintf("%dx%d", size.X, size.Y), func(b *testing.B) {
			content, converter := encodePhoto(b, size.X, size.Y), newConverter()
			b.ReportAllocs()
			for b.Loop() {
				_, err := converter.convertToJPEG(b.Context(), bytes.NewReader(content))
				require.NoError(b, err)
			}
		})
	}
}
