- id: 1306-death-of-an-hyang
  year: 1306
  calendar: gregorian
  lunarDate: { year: 1306, month: 9, day: 12 }
  placeIds: [tour-126201]
  source:
    dataset: kowiki-article
    reference: 안향
  texts:
    ko:
      title: 성리학을 들여온 안향, 세상을 떠나다
      summary: 원나라에서 주자의 책을 들여오고 장학 기금을 마련한 고려의 학자 안향이 세상을 떠났습니다. 고향에 세운 그의 사당은 훗날 한국 최초의 서원인 소수서원이 되었습니다.
    en:
      title: The scholar An Hyang dies
      summary: An Hyang, who brought Zhu Xi's Neo-Confucian writings from Yuan China and set up a scholarship fund, died. A shrine later built for him in his home district grew into Sosu Seowon, the first of Korea's Confucian shrine academies.
    ja:
      title: 朱子学を伝えた安珦が死去
      summary: 元から朱子の書をもたらし、奨学基金を設けた高麗の学者、安珦が亡くなりました。故郷に建てられた祠堂は、後に韓国初の書院である紹修書院となりました。
    zh-Hans:
      title: 学者安珦去世
      summary: 从元朝引入朱子著作并设立助学基金的高丽学者安珦辞世。后人在他故乡修建的祠堂，发展成韩国第一所书院绍修书院。
    es:
      title: Muere el erudito An Hyang
      summary: Murió An Hyang, que trajo de la China Yuan los textos de Zhu Xi y creó un fondo de becas. El santuario erigido en su tierra dio origen a Sosu Seowon, primera academia santuario confuciana de Corea.
    pt:
      title: Morre o erudito An Hyang
      summary: Morreu An Hyang, que trouxe da China Yuan os textos de Zhu Xi e criou um fundo de bolsas. O santuário erguido em sua terra deu origem a Sosu Seowon, primeira academia santuário confuciana da Coreia.
    vi:
      title: Học giả An Hyang qua đời
      summary: An Hyang, người mang sách Chu Hi từ nhà Nguyên về và lập quỹ khuyến học, qua đời. Đền thờ ông ở quê sau này phát triển thành Sosu Seowon, thư viện Nho học đầu tiên của Hàn Quốc.
    th:
      title: ปราชญ์อันฮยังถึงแก่กรรม
      summary: อันฮยัง ผู้นำตำราของจูซีมาจากจีนสมัยหยวนและตั้งกองทุนการศึกษา ถึงแก่กรรม ศาลที่สร้างให้เขาในบ้านเกิดกลายเป็นโซซูซอวอน สำนักขงจื๊อแบบซอวอนแห่งแรกของเกาหลี
    id:
      title: Cendekiawan An Hyang wafat
      summary: An Hyang, yang membawa karya Zhu Xi dari Tiongkok Yuan dan mendirikan dana beasiswa, wafat. Kuil untuknya di kampung halaman berkembang menjadi Sosu Seowon, akademi Konfusius berkuil pertama di Korea.
