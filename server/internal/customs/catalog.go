package customs

import (
	"sync"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
)

// itemKind is a row of item_kinds.csv.
type itemKind struct {
	id         string
	category   api.Category
	nameVi     string
	nameEn     string
	synonymsVi []string
	synonymsEn []string
	// productNames are brands and ingredients that imply the kind, such as "panadol".
	productNames []string
	hsCode       string
}

type catalog struct {
	kinds     []*itemKind
	kindsByID map[string]*itemKind
}

var getCatalog = sync.OnceValue(func() catalog {
	loaded := catalog{kindsByID: map[string]*itemKind{}}
	for _, row := range mustReadTable("item_kinds.csv") {
		kind := &itemKind{
			id:           row["item_kind"],
			category:     api.Category(row["category"]),
			nameVi:       row["name_vi"],
			nameEn:       row["name_en"],
			synonymsVi:   splitPhrases(row["synonyms_vi"]),
			synonymsEn:   splitPhrases(row["synonyms_en"]),
			productNames: splitPhrases(row["product_names"]),
			hsCode:       row["hs_code"],
		}
		loaded.kinds = append(loaded.kinds, kind)
		loaded.kindsByID[kind.id] = kind
	}
	return loaded
})

// ListItemKinds returns every item kind, named in language.
func ListItemKinds(language api.Language) []api.ItemKind {
	kinds := getCatalog().kinds
	listed := make([]api.ItemKind, len(kinds))
	for index, kind := range kinds {
		name := locale.Text{Vi: kind.nameVi, En: kind.nameEn}.In(language)
		listed[index] = api.ItemKind{ItemKind: kind.id, Name: name, Category: kind.category}
	}
	return listed
}
