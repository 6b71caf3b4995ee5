export { NewOfferScreen as default } from "@/features/offers/form/NewOfferScreen";
