package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/language"

	"guixa/server/internal/account"
	"guixa/server/internal/api"
)

// requestState is what the middleware, the handler and the request log know about one request.
type requestState struct {
	request *http.Request
	// route is the matched pattern. Unlike the path, it holds no token or id, so it is safe to log.
	route     string
	principal account.Principal
	err       error
}

type requestStateKey struct{}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getPrincipal returns the caller, or the zero Principal for an anonymous one.
func getPrincipal(ctx context.Context) account.Principal {
	return getRequestState(ctx).principal
}

func getUserID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).UserID
}

var (
	languages       = []api.Language{api.LanguageVi, api.LanguageEn}
	languageMatcher = language.NewMatcher([]language.Tag{language.Vietnamese, language.English})
)

// getLanguage returns the best match for Accept-Language, and Vietnamese by default.
func getLanguage(ctx context.Context) api.Language {
	_, index := language.MatchStrings(languageMatcher, getRequestState(ctx).request.Header.Get("Accept-Language"))
	return languages[index]
}

// getClientIP returns the nearest address that is not a trusted proxy.
// A client can forge every X-Forwarded-For entry before that one.
func (s *Server) getClientIP(ctx context.Context) netip.Addr {
	r := getRequestState(ctx).request
	peer, _ := netip.ParseAddrPort(r.RemoteAddr) // net/http sets it from the TCP connection.
	client := peer.Addr().Unmap()

	forwarded := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(forwarded) {
		previous, err := netip.ParseAddr(strings.TrimSpace(entry))
		if err != nil || !s.isTrustedProxy(client) {
			break
		}
		client = previous.Unmap()
	}
	return client
}

func (s *Server) isTrustedProxy(ip netip.Addr) bool {
	return slices.ContainsFunc(s.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(ip) })
}
