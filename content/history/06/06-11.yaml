- id: 1894-truce-of-jeonju
  year: 1894
  calendar: gregorian
  lunarDate: { year: 1894, month: 5, day: 8 }
  placeIds: [tour-126622]
  source:
    dataset: web
    reference: http://www.tournews21.com/news/articleView.html?idxno=30026
  texts:
    ko:
      title: 전주 화약
      summary: 청과 일본이 군대를 보내자 동학 농민군은 개혁을 약속받고 정부와 화약을 맺어 전주성에서 물러났습니다. 농민군이 열흘 남짓 지킨 그 성의 네 문 가운데 지금은 풍남문만 남아 있습니다.
    en:
      title: The Truce of Jeonju
      summary: With Chinese and Japanese troops arriving in Korea, the Donghak peasant army agreed to leave Jeonju in return for promises of reform. Of the four gates of the walled city it had held for eleven days, only Pungnammun still stands.
    ja:
      title: 全州和約
      summary: 清と日本が出兵するなか、東学農民軍は改革の約束と引き換えに政府と和約を結び、全州城から退きました。農民軍が10日余り守った城の四つの門のうち、いま残るのは豊南門だけです。
    zh-Hans:
      title: 全州和约
      summary: 清朝和日本相继出兵之际，东学农民军以改革的承诺为条件与政府议和，撤出全州城。他们据守十余天的这座城原有四门，如今只剩丰南门。
    es:
      title: La tregua de Jeonju
      summary: Ante la llegada de tropas chinas y japonesas, el ejército campesino Donghak aceptó abandonar Jeonju a cambio de promesas de reforma. De las cuatro puertas de la ciudad amurallada que ocupó once días solo queda Pungnammun.
    pt:
      title: A trégua de Jeonju
      summary: Com a chegada de tropas chinesas e japonesas, o exército camponês Donghak aceitou deixar Jeonju em troca de promessas de reforma. Dos quatro portões da cidade murada que ele ocupou por onze dias, só resta Pungnammun.
    vi:
      title: Hòa ước Jeonju
      summary: Khi quân Thanh và quân Nhật kéo đến, nghĩa quân Donghak đồng ý rút khỏi Jeonju để đổi lấy lời hứa cải cách. Trong bốn cổng của tòa thành họ giữ mười một ngày, nay chỉ còn Pungnammun.
    th:
      title: ข้อตกลงสงบศึกชอนจู
      summary: เมื่อทหารจีนและญี่ปุ่นเข้ามาในเกาหลี กองทัพชาวนาทงฮักยอมถอนจากชอนจูแลกกับคำสัญญาว่าจะปฏิรูป จากประตูสี่แห่งของเมืองที่พวกเขายึดไว้สิบเอ็ดวัน ปัจจุบันเหลือเพียงพุงนัมมุน
    id:
      title: Gencatan senjata Jeonju
      summary: Ketika pasukan Tiongkok dan Jepang berdatangan, laskar petani Donghak setuju meninggalkan Jeonju dengan imbalan janji pembaruan. Dari empat gerbang kota berbenteng yang mereka kuasai sebelas hari itu, hanya Pungnammun yang tersisa.
