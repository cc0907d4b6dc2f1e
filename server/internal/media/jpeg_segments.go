package media

import (
	"encoding/binary"
	"io"
	"iter"
)

const (
	markerBaselineFrame    = 0xFFC0
	markerProgressiveFrame = 0xFFC2
	markerFirstRestart     = 0xFFD0
	markerStartOfImage     = 0xFFD8
	markerStartOfScan      = 0xFFDA
	markerExif             = 0xFFE1
	markerFill             = 0xFFFF
)

// readSegments yields the marker and content of each JPEG segment before the pixels.
// It stops at anything irregular, which the decoder may skip in another way.
func readSegments(reader io.Reader) iter.Seq2[uint16, []byte] {
	const lengthBytes = 2
	return func(yield func(uint16, []byte) bool) {
		var signature uint16
		if binary.Read(reader, binary.BigEndian, &signature) != nil || signature != markerStartOfImage {
			return
		}
		for {
			var segment struct{ Marker, Length uint16 }
			if binary.Read(reader, binary.BigEndian, &segment) != nil || !isHeaderMarker(segment.Marker) || segment.Length < lengthBytes {
				return
			}
			content := make([]byte, segment.Length-lengthBytes)
			if _, err := io.ReadFull(reader, content); err != nil || !yield(segment.Marker, content) {
				return
			}
		}
	}
}

func isHeaderMarker(marker uint16) bool {
	return markerBaselineFrame <= marker && marker < markerFirstRestart || markerStartOfScan < marker && marker < markerFill
}
