- id: 1875-unyo-incident
  year: 1875
  calendar: gregorian
  lunarDate: { year: 1875, month: 8, day: 21 }
  placeIds: [tour-128030]
  source:
    dataset: wikidata
    reference: Q496905
  texts:
    ko:
      title: 운요호 사건
      summary: 일본 군함 운요호의 보트가 허락 없이 강화 해협에 들어오자 초지진의 수비병이 발포했고, 일본은 포격과 상륙으로 맞섰습니다. 일본은 이를 빌미로 이듬해 조선에 개항을 요구했습니다.
    en:
      title: The Unyo incident
      summary: Gunners at Chojijin Fort fired on a boat from the Japanese warship Unyo that had approached Ganghwa uninvited, and the ship later shelled them. Japan used the clash to press Korea into opening its ports the following year.
    ja:
      title: 江華島事件
      summary: 日本の軍艦雲揚のボートが無断で江華島に近づいて草芝鎮が発砲し、軍艦はその後砲撃で応じました。日本はこの衝突を理由に、翌年朝鮮に開港を迫りました。
    zh-Hans:
      title: 云扬号事件
      summary: 日本军舰云扬号的小艇擅自靠近江华岛，草芝镇守军开炮，日舰随后炮击报复。日本以此为由，次年迫使朝鲜开港。
    es:
      title: El incidente del Unyo
      summary: El fuerte Chojijin disparó a un bote del buque japonés Unyo que se acercó a Ganghwa sin permiso, y el barco lo bombardeó después. Japón usó el choque para forzar al año siguiente la apertura de los puertos coreanos.
    pt:
      title: O incidente do Unyo
      summary: O forte Chojijin disparou contra um bote do navio japonês Unyo que se aproximara de Ganghwa sem permissão, e foi depois bombardeado. O Japão usou o choque para forçar a abertura dos portos coreanos no ano seguinte.
    vi:
      title: Sự kiện tàu Unyo
      summary: Pháo đài Chojijin bắn vào xuồng của chiến hạm Nhật Unyo tự ý tiến gần Ganghwa, rồi bị pháo kích trả đũa. Nhật lấy cớ đó ép Joseon mở cảng vào năm sau.
    th:
      title: เหตุการณ์เรืออุนโย
      summary: ป้อมโชจีจินยิงเรือเล็กจากเรือรบอุนโยของญี่ปุ่นที่เข้าใกล้คังฮวาโดยพลการ และถูกระดมยิงตอบโต้ ญี่ปุ่นใช้เหตุนี้กดดันให้เกาหลีเปิดเมืองท่าในปีถัดมา
    id:
      title: Insiden Unyo
      summary: Benteng Chojijin menembaki sekoci kapal perang Jepang Unyo yang mendekati Ganghwa tanpa izin, lalu dibalas tembakan meriam. Jepang memakai bentrokan itu untuk memaksa Korea membuka pelabuhan setahun kemudian.
