package notification

import (
	"fmt"
	"strings"

	"guixa/server/internal/api"
	"guixa/server/internal/locale"
)

type content struct {
	title, body string
}

// describer writes one notification in the given language.
type describer func(api.Language) content

var (
	newOrderTitle        = locale.Text{Vi: "Đơn mới %s", En: "New order %s"}
	routeBody            = locale.Text{Vi: "%s đi %s", En: "%s to %s"}
	cancellationTitle    = locale.Text{Vi: "Khách đã huỷ đơn %s", En: "The sender cancelled %s"}
	accountDeletionTitle = locale.Text{Vi: "Một khách đã xoá tài khoản", En: "A sender deleted their account"}
	accountDeletionBody  = locale.Text{
		Vi: "Đơn bị huỷ và trạng thái cuối: %s",
		En: "Cancelled orders and their last status: %s",
	}
	priceSubject = locale.Text{Vi: "Cập nhật giá", En: "Price update"}
	priceBody    = locale.Text{Vi: "Giá đã chốt: %s.", En: "Confirmed price: %s."}
	noteSubject  = locale.Text{Vi: "Ghi chú của tư vấn viên", En: "Note from your consultant"}
)

func describeNewOrder(order Order) describer {
	return func(lang api.Language) content {
		return content{title: fmt.Sprintf(newOrderTitle.In(lang), order.Code), body: formatRoute(order, lang)}
	}
}

func describeCancellation(order Order) describer {
	return func(lang api.Language) content {
		return content{title: fmt.Sprintf(cancellationTitle.In(lang), order.Code), body: formatRoute(order, lang)}
	}
}

func formatRoute(order Order, lang api.Language) string {
	return fmt.Sprintf(routeBody.In(lang), locale.GetModeName(order.Mode, lang), locale.GetCountryName(order.DestinationCode, lang))
}

func describeAccountDeletion(orders []Order) describer {
	return func(lang api.Language) content {
		entries := make([]string, len(orders))
		for index, order := range orders {
			entries[index] = fmt.Sprintf("%s (%s)", order.Code, locale.GetStatusName(order.Status, lang))
		}
		return content{
			title: accountDeletionTitle.In(lang),
			body:  fmt.Sprintf(accountDeletionBody.In(lang), strings.Join(entries, ", ")),
		}
	}
}

// describeUpdate names the most important change in the title, and gives every change in the body.
func describeUpdate(order Order, update Update) describer {
	return func(lang api.Language) content {
		subject, body := noteSubject.In(lang), update.Note
		if update.ConfirmedVND != 0 {
			subject = priceSubject.In(lang)
			body = fmt.Sprintf(priceBody.In(lang), locale.FormatVND(update.ConfirmedVND, lang)) + " " + body
		}
		if update.HasNewStatus {
			subject = locale.GetStatusName(order.Status, lang)
			body = locale.DescribeStatus(order.Status, lang) + " " + body
		}
		return content{title: order.Code + " · " + subject, body: strings.TrimSpace(body)}
	}
}
