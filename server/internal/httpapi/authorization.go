package httpapi

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/routers"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

// authorize stores the caller in the request's state, or refuses the request.
// Only an operation with its own security section is open to anonymous callers.
func (s *Server) authorize(r *http.Request, route *routers.Route) error {
	security := route.Operation.Security
	isPublic := security != nil
	if isPublic && len(*security) == 0 {
		return nil
	}

	_, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	principal, err := s.Accounts.Authenticate(r.Context(), token)
	if err != nil {
		if isPublic && problem.GetCode(err) == api.ErrorCodeUnauthenticated {
			return nil
		}
		return err
	}
	if strings.HasPrefix(route.Path, "/staff/") && principal.Role != api.RoleStaff {
		return problem.New(api.ErrorCodeForbidden, "this operation needs role %s, got %s", api.RoleStaff, principal.Role)
	}
	getRequestState(r.Context()).principal = principal
	return nil
}
