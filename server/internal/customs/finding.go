package customs

import (
	"time"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
)

// Finding is the verdict on one item. It holds both languages, so that it can be stored as JSON and shown to any reader.
type Finding struct {
	Name     string       `json:"name"`
	ItemKind string       `json:"item_kind,omitzero"`
	Category api.Category `json:"category"`
	Verdict  api.Verdict  `json:"verdict"`
	NoteVi   string       `json:"note_vi"`
	NoteEn   string       `json:"note_en"`
	// Authority, SourceURL and RuleUpdatedAt are zero when no stored rule decided the verdict.
	Authority     string    `json:"authority,omitzero"`
	SourceURL     string    `json:"source_url,omitzero"`
	RuleUpdatedAt time.Time `json:"rule_updated_at,omitzero"`
	Quantity      int       `json:"quantity,omitzero"`
	DescriptionEn string    `json:"description_en,omitzero"`
	HSCode        string    `json:"hs_code,omitzero"`
}

// Localize returns the finding with its note and authority in language.
func (f Finding) Localize(language api.Language) api.CheckedItem {
	return api.CheckedItem{
		Name:          f.Name,
		ItemKind:      f.ItemKind,
		Category:      f.Category,
		Verdict:       f.Verdict,
		Note:          locale.Text{Vi: f.NoteVi, En: f.NoteEn}.In(language),
		Authority:     localizeAuthority(f.Authority, language),
		SourceURL:     f.SourceURL,
		RuleUpdatedAt: f.RuleUpdatedAt,
		Quantity:      f.Quantity,
		DescriptionEn: f.DescriptionEn,
		HSCode:        f.HSCode,
	}
}

// LocalizeFindings applies Localize to each finding. The result is never nil.
func LocalizeFindings(findings []Finding, language api.Language) []api.CheckedItem {
	items := make([]api.CheckedItem, len(findings))
	for index, finding := range findings {
		items[index] = finding.Localize(language)
	}
	return items
}
