package customs

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"guixa/server/internal/api"
)

func TestLocalize_NamesTheAuthorityInTheReadersLanguage(t *testing.T) {
	t.Parallel()
	finding := Finding{Authority: "Japan Customs"}

	assert.Equal(t, "Hải quan Nhật Bản", finding.Localize(api.LanguageVi).Authority)
	assert.Equal(t, "Japan Customs", finding.Localize(api.LanguageEn).Authority)
}

func TestLocalize_KeepsAnUnlistedAuthority(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Hải quan Lào", Finding{Authority: "Hải quan Lào"}.Localize(api.LanguageVi).Authority)
}

func TestConvertRule_AddsTheVietnameseAuthority(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Hải quan Nhật Bản", convertRule(rule{Authority: "Japan Customs"}, "").AuthorityVi)
}

func TestBundledTables_TranslateTheAuthorityOfEachSourcedRule(t *testing.T) {
	t.Parallel()
	rules, err := readBundledRules()
	require.NoError(t, err)

	for _, bundled := range rules {
		if bundled.SourceURL != "" {
			assert.NotEmpty(t, getVietnameseAuthorities()[bundled.Authority], bundled.Authority)
		}
	}
}
