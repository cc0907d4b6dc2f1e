package address

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"regexp"

	"guixa/server/internal/api"
	"guixa/server/internal/text"
)

var (
	numberPattern    = regexp.MustCompile(`\d+`)
	separatorPattern = regexp.MustCompile(`[^\pL\pM\d\x00]+`)
)

// calculateFingerprint identifies a normalised receiver, whatever its case, accents, spacing or punctuation.
func calculateFingerprint(receiver api.Address) string {
	// A postcode names the area more exactly than a city and a region, which have many spellings.
	area := cmp.Or(receiver.Postcode, receiver.City+" "+receiver.Region)
	hash := sha256.New()
	for _, value := range []string{receiver.ContactName, receiver.Phone, receiver.Line + " " + receiver.Line2, area, receiver.CountryCode} {
		// The terminator after each number keeps house 1-23 distinct from house 12-3.
		terminated := numberPattern.ReplaceAllString(text.Fold(value), "${0}\x00")
		hash.Write([]byte(separatorPattern.ReplaceAllString(terminated, "") + "\n"))
	}
	return hex.EncodeToString(hash.Sum(nil))
}
