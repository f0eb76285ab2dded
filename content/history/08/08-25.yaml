- id: 1936-flag-erased-from-photograph
  year: 1936
  calendar: gregorian
  placeIds: [tour-1799798]
  source:
    dataset: kowiki-day-page
    reference: '08-25'
  texts:
    ko:
      title: 일장기 말소 사건
      summary: 동아일보가 마라톤 우승자 손기정의 시상식 사진에서 가슴의 일장기를 지워 실었다가 정간되고 기자들이 체포되었습니다. 손기정기념관에서 그 사진에 얽힌 이야기를 볼 수 있습니다.
    en:
      title: A newspaper erases the Japanese flag
      summary: The Dong-A Ilbo printed marathon champion Sohn Kee-chung's podium photograph with the Japanese flag removed, bringing arrests and a publishing ban. The Sohn Kee-chung Memorial Hall tells the story behind the picture.
    ja:
      title: 日章旗抹消事件
      summary: 東亜日報がマラソン優勝者、孫基禎の表彰台の写真から胸の日の丸を消して掲載し、記者の逮捕と発行停止を招きました。写真をめぐる経緯は孫基禎記念館で紹介されています。
    zh-Hans:
      title: 抹去日章旗事件
      summary: '《东亚日报》刊登马拉松冠军孙基祯的领奖照片时抹去了胸前的日本国旗，结果记者被捕，报纸停刊。孙基祯纪念馆介绍了这张照片背后的故事。'
    es:
      title: Un diario borra la bandera japonesa
      summary: El Dong-A Ilbo publicó la foto del campeón de maratón Sohn Kee-chung en el podio sin la bandera japonesa del pecho, lo que trajo detenciones y su suspensión. El Memorial de Sohn Kee-chung cuenta la historia de esa imagen.
    pt:
      title: Um jornal apaga a bandeira japonesa
      summary: O Dong-A Ilbo publicou a foto do campeão da maratona Sohn Kee-chung no pódio sem a bandeira japonesa no peito, o que trouxe prisões e sua suspensão. O Memorial Sohn Kee-chung conta a história da imagem.
    vi:
      title: Tờ báo xóa cờ Nhật trên ảnh
      summary: Báo Dong-A Ilbo đăng ảnh nhà vô địch marathon Sohn Kee-chung trên bục nhận giải đã xóa cờ Nhật trên ngực, khiến phóng viên bị bắt và báo bị đình bản. Nhà tưởng niệm Sohn Kee-chung kể câu chuyện của bức ảnh.
    th:
      title: หนังสือพิมพ์ลบธงญี่ปุ่น
      summary: หนังสือพิมพ์ทงอาอิลโบลงภาพแชมป์มาราธอนซนคีจองบนแท่นรับรางวัลโดยลบธงญี่ปุ่นบนอก ทำให้นักข่าวถูกจับและถูกสั่งพักพิมพ์ หอรำลึกซนคีจองเล่าเบื้องหลังของภาพนี้
    id:
      title: Surat kabar menghapus bendera Jepang
      summary: Dong-A Ilbo memuat foto juara maraton Sohn Kee-chung di podium tanpa bendera Jepang di dadanya, sehingga wartawannya ditangkap dan korannya dibredel. Gedung Peringatan Sohn Kee-chung mengisahkan foto itu.
