package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"guixa/server/internal/api"
	"guixa/server/internal/problem"
)

// operationTimeout is below the app's 30 s, so that a stalled dependency yields a response.
const operationTimeout = 25 * time.Second

// router is the ServeMux that the generated code registers with.
// It guards each route as openapi.yaml describes it, so a new operation is protected by default.
type router struct {
	*http.ServeMux
	server *Server
	spec   *openapi3.T
}

func newRouter(server *Server, spec *openapi3.T) *router {
	r := &router{ServeMux: http.NewServeMux(), server: server, spec: spec}
	r.ServeMux.HandleFunc("/", r.refuseUnknownRoute)
	return r
}

// HandleFunc authorises and validates each request before handler reads it.
func (r *router) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := r.spec.Paths.Value(path)
	route := &routers.Route{Spec: r.spec, Path: path, PathItem: pathItem, Method: method, Operation: pathItem.GetOperation(method)}
	isLongRunning := isUpload(route) || isEventStream(route)

	r.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, request *http.Request) {
		getRequestState(request.Context()).route = pattern
		if !isLongRunning {
			ctx, cancel := context.WithTimeout(request.Context(), operationTimeout)
			defer cancel()
			request = request.WithContext(ctx)
		}
		if err := r.server.authorize(request, route); err != nil {
			writeError(w, request, err)
			return
		}
		if err := validateRequest(w, request, route); err != nil {
			writeError(w, request, err)
			return
		}
		handler(w, request)
	})
}

func (r *router) refuseUnknownRoute(w http.ResponseWriter, request *http.Request) {
	for _, method := range []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		if _, pattern := r.Handler(&http.Request{Method: method, URL: request.URL}); pattern != "/" {
			w.Header().Add("Allow", method)
		}
	}
	if w.Header().Get("Allow") != "" {
		writeError(w, request, problem.New(api.ErrorCodeMethodNotAllowed, "method %s is not allowed on this path", request.Method))
		return
	}
	writeError(w, request, problem.New(api.ErrorCodeNotFound, "no operation has this path"))
}

func isUpload(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content["multipart/form-data"] != nil
}

func isEventStream(route *routers.Route) bool {
	response := route.Operation.Responses.Status(http.StatusOK)
	return response != nil && response.Value.Content["text/event-stream"] != nil
}
