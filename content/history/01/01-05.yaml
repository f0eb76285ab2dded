- id: 1951-seo-jae-pil-dies
  year: 1951
  calendar: gregorian
  placeIds: [tour-126521, tour-127425]
  source:
    dataset: kowiki-article
    reference: 서재필
  texts:
    ko:
      title: 서재필 별세
      summary: 독립신문을 창간하고 독립협회를 이끈 개화 운동가이자 의사 서재필이 미국에서 세상을 떠났습니다. 유해는 1994년 고국으로 돌아와 국립서울현충원에 안장되었습니다.
    en:
      title: Seo Jae-pil dies
      summary: Seo Jae-pil, the reformer and doctor who founded the newspaper The Independent and led the Independence Club, died in the United States. His remains were brought home in 1994 and buried in Seoul National Cemetery.
    ja:
      title: 徐載弼が死去
      summary: 独立新聞を創刊し、独立協会を率いた改革家で医師の徐載弼が、アメリカで亡くなりました。遺骨は1994年に祖国へ戻り、国立ソウル顕忠院に葬られました。
    zh-Hans:
      title: 徐载弼逝世
      summary: 创办《独立新闻》并领导独立协会的改革家、医生徐载弼在美国去世。他的遗骨于1994年迎回故国，安葬在国立首尔显忠院。
    es:
      title: Muere Seo Jae-pil
      summary: Seo Jae-pil, el reformador y médico que fundó el periódico The Independent y dirigió el Club de la Independencia, murió en Estados Unidos. Sus restos fueron repatriados en 1994 y enterrados en el Cementerio Nacional de Seúl.
    pt:
      title: Morre Seo Jae-pil
      summary: Seo Jae-pil, reformador e médico que fundou o jornal The Independent e liderou o Clube da Independência, morreu nos Estados Unidos. Seus restos mortais foram repatriados em 1994 e sepultados no Cemitério Nacional de Seul.
    vi:
      title: Seo Jae-pil qua đời
      summary: Seo Jae-pil, nhà cải cách kiêm bác sĩ đã sáng lập báo Độc Lập và lãnh đạo Hiệp hội Độc lập, qua đời tại Mỹ. Di cốt của ông được đưa về nước năm 1994 và an táng tại Nghĩa trang Quốc gia Seoul.
    th:
      title: ซอแจพิลถึงแก่กรรม
      summary: ซอแจพิล นักปฏิรูปและแพทย์ผู้ก่อตั้งหนังสือพิมพ์เอกราชและเป็นผู้นำสมาคมเอกราช ถึงแก่กรรมที่สหรัฐอเมริกา อัฐิของเขาได้กลับสู่มาตุภูมิใน ค.ศ. 1994 และฝังไว้ที่สุสานแห่งชาติโซล
    id:
      title: Seo Jae-pil wafat
      summary: Seo Jae-pil, pembaru dan dokter yang mendirikan surat kabar The Independent serta memimpin Perhimpunan Kemerdekaan, wafat di Amerika Serikat. Abunya dipulangkan pada 1994 dan dimakamkan di Taman Makam Nasional Seoul.
