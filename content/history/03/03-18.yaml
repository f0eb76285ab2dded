- id: 1444-scholars-oppose-hangul
  year: 1444
  calendar: gregorian
  lunarDate: { year: 1444, month: 2, day: 20 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wda_12602020_001
  texts:
    ko:
      title: 새 글자에 반대한 상소
      summary: 최만리를 비롯한 집현전 학자들이 새 글자는 중국의 문물을 저버리는 일이라며 반대했고, 세종은 백성을 편하게 하려는 일이라고 맞섰습니다. 집현전은 지금의 경복궁 수정전 자리에 있었습니다.
    en:
      title: Scholars object to the new alphabet
      summary: Choe Man-ri and other scholars of the Hall of Worthies protested that a native script would abandon Chinese civilisation, and King Sejong answered that it was for the people's ease. Their institute stood where Sujeongjeon Hall is now, in Gyeongbokgung Palace.
    ja:
      title: 新しい文字への反対上疏
      summary: 崔万理ら集賢殿の学者が、独自の文字は中国の文明に背くと反対し、世宗は民を楽にするためだと反論しました。集賢殿は、現在の景福宮修政殿の場所にありました。
    zh-Hans:
      title: 学者上疏反对新文字
      summary: 崔万理等集贤殿学者上疏，认为另造文字有悖中华文物，世宗则回答说这是为了方便百姓。集贤殿就在今天景福宫修政殿的位置。
    es:
      title: Los eruditos rechazan el nuevo alfabeto
      summary: Choe Man-ri y otros sabios de la academia real objetaron que una escritura propia suponía abandonar la civilización china, y Sejong respondió que era para facilitar la vida del pueblo. La academia estaba donde hoy se alza el pabellón Sujeongjeon, en Gyeongbokgung.
    pt:
      title: Eruditos rejeitam o novo alfabeto
      summary: Choe Man-ri e outros sábios da academia real alegaram que uma escrita própria seria abandonar a civilização chinesa, e Sejong respondeu que era para facilitar a vida do povo. A academia ficava onde hoje está o pavilhão Sujeongjeon, em Gyeongbokgung.
    vi:
      title: Học giả phản đối bộ chữ mới
      summary: Choe Man-ri cùng các học giả Tập Hiền điện dâng sớ cho rằng chữ viết riêng là quay lưng với văn minh Trung Hoa, còn vua Sejong đáp rằng đó là để tiện cho dân. Viện này từng ở vị trí điện Sujeongjeon trong Gyeongbokgung ngày nay.
    th:
      title: บัณฑิตคัดค้านอักษรใหม่
      summary: ชเวมันรีและบัณฑิตราชสำนักคัดค้านว่าการมีอักษรของตนเองคือการละทิ้งอารยธรรมจีน พระเจ้าเซจงตรัสตอบว่าทำเพื่อความสะดวกของราษฎร สำนักบัณฑิตนี้เคยตั้งอยู่ตรงตำหนักซูจองจอนในพระราชวังคยองบกกุง
    id:
      title: Cendekiawan menentang aksara baru
      summary: Choe Man-ri dan cendekiawan akademi istana lainnya memprotes bahwa aksara sendiri berarti meninggalkan peradaban Tiongkok, dan Raja Sejong menjawab bahwa itu demi kemudahan rakyat. Akademi mereka berada di lokasi Balai Sujeongjeon sekarang, di Istana Gyeongbokgung.
