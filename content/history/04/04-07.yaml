- id: 1896-the-independent-founded
  year: 1896
  calendar: gregorian
  placeIds: [tour-127425]
  source:
    dataset: khs
    reference: '4411105060000'
  texts:
    ko:
      title: 독립신문 창간
      summary: 서재필이 누구나 읽을 수 있도록 한글 세 면과 영문 한 면으로 된 최초의 민간 신문을 펴냈고, 이날은 지금 신문의 날입니다. 이 신문의 호소로 모인 성금이 독립문을 세웠습니다.
    en:
      title: The Independent is first printed
      summary: Seo Jae-pil published Korea's first private newspaper, with three pages in Hangeul so that anyone could read it and one in English. The date is now Newspaper Day, and the paper's appeal for donations built Dongnimmun, the Independence Gate.
    ja:
      title: 独立新聞が創刊
      summary: 徐載弼が、誰でも読めるようハングル3面と英文1面からなる朝鮮初の民間新聞を発行しました。この日はいま新聞の日とされ、同紙が呼びかけた募金で独立門が建てられました。
    zh-Hans:
      title: '《独立新闻》创刊'
      summary: 徐载弼创办朝鲜第一份民营报纸，三版用人人能读的韩文，一版用英文。这一天如今是韩国的报纸日，该报号召的捐款建起了独立门。
    es:
      title: Nace el periódico The Independent
      summary: Seo Jae-pil publicó el primer periódico privado de Corea, con tres páginas en hangul, para que todos pudieran leerlo, y una en inglés. La fecha es hoy el Día de la Prensa, y su colecta levantó Dongnimmun, la Puerta de la Independencia.
    pt:
      title: Nasce o jornal The Independent
      summary: Seo Jae-pil publicou o primeiro jornal privado da Coreia, com três páginas em hangul, para que todos pudessem ler, e uma em inglês. A data é hoje o Dia do Jornal, e sua campanha de doações ergueu Dongnimmun, o Portão da Independência.
    vi:
      title: Báo Độc Lập ra số đầu
      summary: Seo Jae-pil xuất bản tờ báo tư nhân đầu tiên của Joseon, gồm ba trang Hangeul để ai cũng đọc được và một trang tiếng Anh. Ngày này nay là Ngày Báo chí, và lời kêu gọi quyên góp của báo đã dựng nên Cổng Độc lập Dongnimmun.
    th:
      title: หนังสือพิมพ์เอกราชฉบับแรก
      summary: ซอแจพิลออกหนังสือพิมพ์เอกชนฉบับแรกของเกาหลี มีสามหน้าเป็นฮันกึลเพื่อให้ทุกคนอ่านได้และหนึ่งหน้าเป็นภาษาอังกฤษ วันนี้จึงเป็นวันหนังสือพิมพ์ และเงินบริจาคที่หนังสือพิมพ์ระดมได้ใช้สร้างประตูเอกราชทงนิมมุน
    id:
      title: The Independent terbit perdana
      summary: Seo Jae-pil menerbitkan surat kabar swasta pertama Korea, tiga halaman dalam Hangeul agar terbaca semua orang dan satu dalam bahasa Inggris. Tanggal ini kini Hari Surat Kabar, dan penggalangan dananya membangun Dongnimmun, Gerbang Kemerdekaan.
- id: 1836-jeong-yak-yong-dies
  year: 1836
  calendar: gregorian
  lunarDate: { year: 1836, month: 2, day: 22 }
  placeIds: [tour-126419, tour-125555]
  source:
    dataset: kowiki-article
    reference: 정약용
  texts:
    ko:
      title: 다산 정약용 별세
      summary: 수원 화성의 축성법과 거중기를 고안한 실학자 정약용이 혼인 60주년이 되는 날 세상을 떠났습니다. 목민심서를 비롯한 많은 책이 그가 유배 중 10년을 지낸 강진 다산초당에서 나왔습니다.
    en:
      title: The scholar Dasan dies
      summary: Jeong Yak-yong, the reformist scholar known as Dasan who devised the cranes for building Hwaseong Fortress, died on his sixtieth wedding anniversary. He wrote many of his books on good government at Dasan Chodang, his cottage in exile in Gangjin.
    ja:
      title: 丁若鏞が死去
      summary: 水原華城を築くための起重機を考案した実学者、茶山丁若鏞が、結婚60周年の日に亡くなりました。よい政治を説いた著作の多くは、流刑地の康津にある茶山草堂で書かれました。
    zh-Hans:
      title: 茶山丁若镛逝世
      summary: 为修筑水原华城设计起重机的实学家茶山丁若镛，在结婚六十周年当天去世。他论述为政之道的许多著作，都写于流放地康津的茶山草堂。
    es:
      title: Muere el erudito Dasan
      summary: Jeong Yak-yong, el sabio reformista llamado Dasan que ideó las grúas de la Fortaleza Hwaseong, murió en el sexagésimo aniversario de su boda. Escribió muchos de sus libros sobre el buen gobierno en Dasan Chodang, su cabaña de desterrado en Gangjin.
    pt:
      title: Morre o erudito Dasan
      summary: Jeong Yak-yong, o sábio reformista chamado Dasan que projetou os guindastes da Fortaleza Hwaseong, morreu no dia em que completava sessenta anos de casado. Escreveu muitos de seus livros sobre o bom governo em Dasan Chodang, sua cabana de exílio em Gangjin.
    vi:
      title: Học giả Dasan qua đời
      summary: Jeong Yak-yong, học giả cải cách hiệu Dasan đã chế cần trục xây Thành Hwaseong, qua đời đúng ngày kỷ niệm sáu mươi năm thành hôn. Nhiều cuốn sách về đạo trị dân của ông được viết tại Dasan Chodang, nơi ông sống lưu đày ở Gangjin.
    th:
      title: ปราชญ์ทาซันถึงแก่กรรม
      summary: ชองยักยง ปราชญ์นักปฏิรูปนามทาซันผู้ออกแบบปั้นจั่นสร้างป้อมฮวาซอง ถึงแก่กรรมในวันครบรอบแต่งงานหกสิบปี ตำราการปกครองหลายเล่มของเขาเขียนที่ทาซันโชดัง กระท่อมยามถูกเนรเทศในคังจิน
    id:
      title: Cendekiawan Dasan wafat
      summary: Jeong Yak-yong, cendekiawan pembaru bergelar Dasan yang merancang derek untuk Benteng Hwaseong, wafat pada ulang tahun pernikahannya yang keenam puluh. Banyak bukunya tentang pemerintahan yang baik ditulis di Dasan Chodang, pondok pengasingannya di Gangjin.
