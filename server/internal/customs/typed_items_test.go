package customs

import (
	"cmp"
	"fmt"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// readDestinationRules returns the bundled rules that apply to destinationCode.
func readDestinationRules(t testing.TB, destinationCode string) []rule {
	t.Helper()
	rules, err := readBundledRules()
	require.NoError(t, err)
	return slices.DeleteFunc(rules, func(r rule) bool { return r.Scope != destinationCode && r.Scope != allDestinations })
}

func checkText(description string, rules []rule) []Finding {
	return decideVerdicts(parseItems(description), rules)
}

// formatOutcomes returns "kind=verdict" for each finding, as testdata/typed_items.tsv spells it.
func formatOutcomes(findings []Finding) string {
	outcomes := make([]string, len(findings))
	for index, finding := range findings {
		outcomes[index] = fmt.Sprintf("%s=%s", cmp.Or(finding.ItemKind, "unknown"), finding.Verdict)
	}
	return strings.Join(outcomes, " ")
}

// The cases are model-labelled.
func TestCheckText_MatchesLabelledCases(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("testdata/typed_items.tsv")
	require.NoError(t, err)

	for _, line := range strings.Split(strings.TrimSpace(string(content)), "\n")[1:] {
		columns := strings.Split(line, "\t")
		destinationCode, description, expected := columns[0], strings.ReplaceAll(columns[1], `\n`, "\n"), columns[2]
		t.Run(destinationCode+" "+description, func(t *testing.T) {
			findings := checkText(description, readDestinationRules(t, destinationCode))

			assert.Equal(t, expected, formatOutcomes(findings), "items: %s", formatNames(findings))
		})
	}
}

func formatNames(findings []Finding) string {
	names := make([]string, len(findings))
	for index, finding := range findings {
		names[index] = finding.Name
	}
	return strings.Join(names, " | ")
}
