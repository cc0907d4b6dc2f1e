package customs

import (
	"cmp"
	"sync"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
)

// getVietnameseAuthorities maps the English name of each bundled authority to its Vietnamese name.
var getVietnameseAuthorities = sync.OnceValue(func() map[string]string {
	names := map[string]string{}
	for _, row := range mustReadTable("authorities.csv") {
		names[row["name_en"]] = row["name_vi"]
	}
	return names
})

// localizeAuthority returns the name of authority in language. An unlisted name, typed by staff, is unchanged.
func localizeAuthority(authority string, language api.Language) string {
	return locale.Text{Vi: cmp.Or(getVietnameseAuthorities()[authority], authority), En: authority}.In(language)
}
