package console

import (
	"errors"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sweatproof/server/api"
	"sweatproof/server/internal/apperror"
	"sweatproof/server/internal/moderation"
)

func (s *Console) showOpenReports(c *gin.Context) error   { return s.showQueue(c, "open") }
func (s *Console) showClosedReports(c *gin.Context) error { return s.showQueue(c, "closed") }

func (s *Console) showQueue(c *gin.Context, tab string) error {
	cases, nextCursor, err := s.reports.ListCases(c.Request.Context(), tab == "open", getCursor(c))
	if err != nil {
		return err
	}
	return s.render(c, http.StatusOK, queuePage, gin.H{"Tab": tab, "Cases": cases, "NextCursor": nextCursor})
}

func (s *Console) showReport(c *gin.Context) error {
	found, err := s.findCase(c)
	if err != nil {
		return err
	}
	entries, _, err := s.reports.ListAuditEntries(c.Request.Context(), &found.ID, nil)
	if err != nil {
		return err
	}
	return s.render(c, http.StatusOK, reportPage, gin.H{"Case": found, "Entries": entries})
}

func (s *Console) applyAction(c *gin.Context) error {
	reportID, err := parseReportID(c)
	if err != nil {
		return err
	}
	result := c.PostForm("action")
	err = s.reports.ApplyAction(c.Request.Context(), getModeratorEmail(c), reportID, moderation.Action(result))
	if errors.Is(err, moderation.ErrActionUnavailable) {
		result = "stale"
	} else if err != nil {
		return err
	}
	c.Redirect(http.StatusSeeOther, formatReportPath(reportID)+"?result="+result)
	return nil
}

// sendImage takes a report and not an image id, so only reported images are reachable.
func (s *Console) sendImage(c *gin.Context) error {
	found, err := s.findCase(c)
	if err != nil {
		return err
	}
	imageID := found.GetImageID()
	if imageID == nil {
		return apperror.ErrNotFound
	}
	reader, err := s.images.Open(c.Request.Context(), *imageID, c.Query("thumbnail") == "true")
	if err != nil {
		return err
	}
	defer reader.Close()
	c.DataFromReader(http.StatusOK, reader.Size(), "image/jpeg", reader, map[string]string{"Cross-Origin-Resource-Policy": "same-origin"})
	return nil
}

// deletionForm is the typed input with the errors to show beside it.
type deletionForm struct {
	UserID, Confirmation           string
	UserIDError, ConfirmationError string
}

func (s *Console) showAccounts(c *gin.Context) error {
	return s.renderAccounts(c, http.StatusOK, deletionForm{})
}

func (s *Console) deleteAccount(c *gin.Context) error {
	form := deletionForm{UserID: strings.TrimSpace(c.PostForm("userId")), Confirmation: strings.TrimSpace(c.PostForm("confirmation"))}
	userID, err := uuid.Parse(form.UserID)
	if err != nil {
		form.UserIDError = "An account ID has 36 letters, digits and hyphens."
	}
	if !strings.EqualFold(form.Confirmation, "delete") {
		form.ConfirmationError = "Type DELETE to confirm."
	}
	if form.UserIDError == "" && form.ConfirmationError == "" {
		err := s.reports.DeleteAccount(c.Request.Context(), getModeratorEmail(c), userID)
		if err == nil {
			c.Redirect(http.StatusSeeOther, "/console/accounts?result=delete")
			return nil
		}
		if apperror.Classify(err).Code != api.ErrorCodeNotFound {
			return err
		}
		form.UserIDError = "No account has this ID. It may already be deleted."
	}
	return s.renderAccounts(c, http.StatusBadRequest, form)
}

func (s *Console) renderAccounts(c *gin.Context, status int, form deletionForm) error {
	entries, nextCursor, err := s.reports.ListSuspensions(c.Request.Context(), getCursor(c))
	if err != nil {
		return err
	}
	return s.render(c, status, accountsPage, gin.H{"Tab": "accounts", "Entries": entries, "NextCursor": nextCursor, "Form": form})
}

func (s *Console) showAuditLog(c *gin.Context) error {
	entries, nextCursor, err := s.reports.ListAuditEntries(c.Request.Context(), nil, getCursor(c))
	if err != nil {
		return err
	}
	return s.render(c, http.StatusOK, auditPage, gin.H{"Tab": "audit", "Entries": entries, "NextCursor": nextCursor})
}

func (s *Console) findCase(c *gin.Context) (moderation.Case, error) {
	reportID, err := parseReportID(c)
	if err != nil {
		return moderation.Case{}, err
	}
	return s.reports.FindCase(c.Request.Context(), reportID)
}

func parseReportID(c *gin.Context) (uuid.UUID, error) {
	reportID, err := uuid.Parse(c.Param("reportId"))
	if err != nil {
		return uuid.Nil, apperror.ErrNotFound
	}
	return reportID, nil
}

func getCursor(c *gin.Context) *string {
	return lo.EmptyableToPtr(c.Query("cursor"))
}

func formatReportPath(reportID uuid.UUID) string {
	return "/console/reports/" + reportID.String()
}
