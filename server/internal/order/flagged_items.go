package order

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
	"guixa/server/internal/problem"
	"guixa/server/internal/text"
)

// findFlaggedItems checks the goods description, the linked scan and the declaration against the destination's rules.
func (s *Service) findFlaggedItems(ctx context.Context, userID uuid.UUID, input api.OrderInput) ([]customs.Finding, error) {
	scanned, err := s.listScannedItems(ctx, userID, input)
	if err != nil {
		return nil, err
	}
	described, err := s.deps.Customs.CheckText(ctx, input.Receiver.CountryCode, input.GoodsDescription)
	if err != nil {
		return nil, err
	}
	declared, err := s.listDeclaredItems(ctx, input)
	if err != nil {
		return nil, err
	}
	return selectFlaggedItems(slices.Concat(described, scanned, declared)), nil
}

func (s *Service) listScannedItems(ctx context.Context, userID uuid.UUID, input api.OrderInput) ([]customs.Finding, error) {
	if input.ScanID == uuid.Nil {
		return nil, nil
	}
	result, err := s.deps.Scans.GetResult(ctx, userID, input.ScanID)
	switch {
	case err != nil:
		return nil, err
	case result.Status != api.ScanStatusDone:
		return nil, problem.InvalidField("scan_id", api.FieldErrorCodeScanNotDone)
	case result.DestinationCode != input.Receiver.CountryCode:
		return nil, problem.InvalidField("scan_id", api.FieldErrorCodeScanDestinationMismatch)
	default:
		return result.Findings, nil
	}
}

// listDeclaredItems omits unrecognised lines, which only restate the goods description in English.
func (s *Service) listDeclaredItems(ctx context.Context, input api.OrderInput) ([]customs.Finding, error) {
	if len(input.Declaration.Lines) == 0 {
		return nil, nil
	}
	descriptions := make([]string, len(input.Declaration.Lines))
	for index, line := range input.Declaration.Lines {
		descriptions[index] = line.Description
	}
	findings, err := s.deps.Customs.CheckText(ctx, input.Receiver.CountryCode, strings.Join(descriptions, "\n"))
	return slices.DeleteFunc(findings, func(finding customs.Finding) bool { return finding.ItemKind == "" }), err
}

// selectFlaggedItems returns the prohibited items and then the restricted ones, each once, with its strictest verdict.
func selectFlaggedItems(findings []customs.Finding) []customs.Finding {
	flagged, isListed := []customs.Finding{}, map[string]bool{}
	for _, verdict := range []api.Verdict{api.VerdictProhibited, api.VerdictRestricted} {
		for _, finding := range findings {
			key := cmp.Or(finding.ItemKind, text.Fold(finding.Name))
			if finding.Verdict == verdict && !isListed[key] {
				flagged, isListed[key] = append(flagged, finding), true
			}
		}
	}
	return flagged
}
