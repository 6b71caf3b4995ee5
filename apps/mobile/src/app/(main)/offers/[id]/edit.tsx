export { EditOfferScreen as default } from "@/features/offers/form/EditOfferScreen";
