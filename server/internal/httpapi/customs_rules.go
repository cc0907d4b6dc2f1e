package httpapi

import (
	"context"

	"guixa/server/internal/api"
	"guixa/server/internal/customs"
)

// ListItemKinds implements GET /staff/item-kinds.
func (s *Server) ListItemKinds(ctx context.Context, _ api.ListItemKindsRequestObject) (api.ListItemKindsResponseObject, error) {
	return api.ListItemKinds200JSONResponse{Items: customs.ListItemKinds(getLanguage(ctx))}, nil
}

// ListCustomsRules implements GET /staff/customs-rules/{scope}.
func (s *Server) ListCustomsRules(ctx context.Context, request api.ListCustomsRulesRequestObject) (api.ListCustomsRulesResponseObject, error) {
	rules, err := s.Customs.ListRules(ctx, request.Scope)
	return api.ListCustomsRules200JSONResponse{Items: rules}, err
}

// SaveCategoryRule implements PUT /staff/customs-rules/{country_code}/categories/{category}.
func (s *Server) SaveCategoryRule(ctx context.Context, request api.SaveCategoryRuleRequestObject) (api.SaveCategoryRuleResponseObject, error) {
	saved, err := s.Customs.SaveCategoryRule(ctx, getUserID(ctx), request.CountryCodeParameter, request.Category, *request.Body)
	return api.SaveCategoryRule200JSONResponse(saved), err
}

// SaveItemRule implements PUT /staff/customs-rules/{scope}/items/{item_kind}.
func (s *Server) SaveItemRule(ctx context.Context, request api.SaveItemRuleRequestObject) (api.SaveItemRuleResponseObject, error) {
	saved, err := s.Customs.SaveItemRule(ctx, getUserID(ctx), request.Scope, request.ItemKindParameter, *request.Body)
	return api.SaveItemRule200JSONResponse(saved), err
}

// DeleteItemRule implements DELETE /staff/customs-rules/{scope}/items/{item_kind}.
func (s *Server) DeleteItemRule(ctx context.Context, request api.DeleteItemRuleRequestObject) (api.DeleteItemRuleResponseObject, error) {
	return api.DeleteItemRule204Response{}, s.Customs.DeleteItemRule(ctx, getUserID(ctx), request.Scope, request.ItemKindParameter)
}
