package media

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"

	"github.com/disintegration/imaging"
)

// transformByOrientation makes an image upright, for each EXIF orientation but the default of 1.
var transformByOrientation = map[int]func(image.Image) *image.NRGBA{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV, 5: imaging.Transpose,
	6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

// readOrientation returns the EXIF orientation of a JPEG, or 0 when it has none.
// imaging.AutoOrientation would rotate before resizing, which takes 200 MB more at 50 megapixels.
func readOrientation(reader io.Reader) int {
	for marker, content := range readSegments(reader) {
		if tiff, isExif := bytes.CutPrefix(content, []byte("Exif\x00\x00")); isExif && marker == markerExif {
			return findOrientationTag(tiff)
		}
	}
	return 0
}

// findOrientationTag searches the first directory of a TIFF structure.
func findOrientationTag(tiff []byte) int {
	const headerBytes, countBytes, entryBytes, valueOffset, orientationTag = 8, 2, 12, 8, 0x0112
	if len(tiff) < headerBytes {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		order = binary.LittleEndian
	}
	directoryOffset := int64(order.Uint32(tiff[4:]))
	if directoryOffset+countBytes > int64(len(tiff)) {
		return 0
	}
	entryCount, entries := order.Uint16(tiff[directoryOffset:]), tiff[directoryOffset+countBytes:]
	for ; entryCount > 0 && len(entries) >= entryBytes; entryCount, entries = entryCount-1, entries[entryBytes:] {
		if order.Uint16(entries) == orientationTag {
			return int(order.Uint16(entries[valueOffset:]))
		}
	}
	return 0
}
