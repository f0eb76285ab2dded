- id: 1950-nakdong-river-line
  year: 1950
  calendar: gregorian
  placeIds: [tour-2406077]
  source:
    dataset: wikidata
    reference: Q482979
  texts:
    ko:
      title: 낙동강 방어선 전투가 시작되다
      summary: 국토의 동남쪽 끝까지 밀린 국군과 유엔군이 낙동강을 따라 마지막 방어선을 폈습니다. 여섯 주에 걸친 싸움에서 대구로 가는 길목을 지켜 낸 다부동에 전적기념관이 있습니다.
    en:
      title: The stand on the Nakdong River begins
      summary: Pushed into the country's southeastern corner, South Korean and United Nations forces formed a last line along the Nakdong River. A memorial at Dabudong marks where they held the road to Daegu during the six-week struggle.
    ja:
      title: 洛東江防衛線の戦いが始まる
      summary: 南東の隅に追い込まれた韓国軍と国連軍が、洛東江沿いに最後の防衛線を敷きました。六週間の戦いで大邱への道を守った多富洞に、戦跡記念館があります。
    zh-Hans:
      title: 洛东江防线之战开始
      summary: 退至东南一隅的韩军和联合国军沿洛东江布下最后防线。在六周的战斗中，他们在多富洞守住了通往大邱的要道，当地建有战迹纪念馆。
    es:
      title: Comienza la defensa del río Nakdong
      summary: Arrinconadas en el sureste, las fuerzas surcoreanas y de la ONU formaron su última línea en el río Nakdong. Un memorial en Dabudong señala dónde defendieron el camino a Daegu durante aquellas seis semanas.
    pt:
      title: Começa a defesa do rio Nakdong
      summary: Encurraladas no sudeste, as forças sul-coreanas e da ONU formaram sua última linha no rio Nakdong. Um memorial em Dabudong marca onde defenderam a estrada para Daegu naquelas seis semanas.
    vi:
      title: Bắt đầu cố thủ sông Nakdong
      summary: Bị dồn về góc đông nam, quân Hàn Quốc và Liên Hợp Quốc lập phòng tuyến cuối dọc sông Nakdong. Nhà tưởng niệm Dabudong đánh dấu nơi họ giữ đường vào Daegu trong sáu tuần giao tranh.
    th:
      title: เริ่มตั้งรับแนวแม่น้ำนักดง
      summary: กองกำลังเกาหลีใต้และสหประชาชาติที่ถูกต้อนไปมุมตะวันออกเฉียงใต้ตั้งแนวรับสุดท้ายตามแม่น้ำนักดง หอรำลึกที่ทาบูดงคือจุดที่พวกเขารักษาเส้นทางสู่แทกูในการรบหกสัปดาห์
    id:
      title: Pertahanan Sungai Nakdong dimulai
      summary: Terdesak ke sudut tenggara, pasukan Korea Selatan dan PBB membentuk garis terakhir di sepanjang Sungai Nakdong. Monumen di Dabudong menandai tempat mereka mempertahankan jalan ke Daegu dalam pertempuran enam pekan itu.
