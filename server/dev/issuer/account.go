package issuer

import "strings"

// Account is a login. Any name is one; the picker lists those of testAccounts.
type Account struct {
	Name        string
	Description string
}

// Moderator is the account that the development server admits to the console.
var Moderator = Account{Name: "Morgan Lee", Description: "Moderator, for the console"}

var testAccounts = []Account{
	{Name: "Maya Okafor", Description: "Owns Dawn Patrol. Start here"},
	{Name: "Jonas Richter", Description: "Dawn Patrol"},
	{Name: "Priya Nair", Description: "Dawn Patrol"},
	{Name: "Theo Adams", Description: "Dawn Patrol, Office Lifters"},
	{Name: "Sam Kim", Description: "Dawn Patrol, owns Office Lifters"},
	{Name: "Lena Fischer", Description: "Dawn Patrol, Office Lifters"},
	{Name: "Alex Rivera", Description: "New here, with no league"},
	Moderator,
}

// GetSubject returns the "sub" claim: "maya.okafor" for "Maya Okafor".
func (a Account) GetSubject() string {
	return strings.ToLower(strings.Join(strings.Fields(a.Name), "."))
}

// GetEmail returns the "email" claim.
func (a Account) GetEmail() string {
	return a.GetSubject() + "@sweatproof.test"
}
