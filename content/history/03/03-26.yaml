- id: 1910-an-jung-geun-executed
  year: 1910
  calendar: gregorian
  placeIds: [tour-129794, tour-127643]
  source:
    dataset: khs
    reference: '1121105692200'
  texts:
    ko:
      title: 안중근 순국
      summary: 안중근이 나라가 독립하면 고국에 묻어 달라는 말을 남기고 뤼순 감옥에서 처형되었습니다. 유해는 아직 찾지 못해, 효창공원에는 그를 기다리는 빈 무덤이 있습니다.
    en:
      title: An Jung-geun is executed
      summary: An Jung-geun was executed in Lushun Prison, having asked to be reburied in Korea once it was free. His remains have never been found, and an empty grave waits for him beside other independence activists in Hyochang Park.
    ja:
      title: 安重根の処刑
      summary: 安重根は、国が独立したら祖国に葬ってほしいと言い残し、旅順監獄で処刑されました。遺骨はいまも見つかっておらず、孝昌公園には彼を待つ空の墓があります。
    zh-Hans:
      title: 安重根就义
      summary: 安重根在旅顺监狱被处死，遗言希望祖国独立后归葬故土。他的遗骸至今没有找到，孝昌公园里其他独立运动家的墓旁留着一座等待他的空墓。
    es:
      title: Ejecutan a An Jung-geun
      summary: An Jung-geun fue ejecutado en la prisión de Lushun tras pedir que lo enterraran en Corea cuando fuera libre. Sus restos nunca se han encontrado, y una tumba vacía lo espera junto a otros independentistas en el Parque Hyochang.
    pt:
      title: An Jung-geun é executado
      summary: An Jung-geun foi executado na prisão de Lushun, depois de pedir para ser sepultado na Coreia quando ela fosse livre. Seus restos nunca foram encontrados, e um túmulo vazio o espera ao lado de outros independentistas no Parque Hyochang.
    vi:
      title: An Jung-geun bị hành quyết
      summary: An Jung-geun bị hành quyết trong nhà tù Lữ Thuận, để lại di nguyện được cải táng về quê khi đất nước độc lập. Hài cốt ông vẫn chưa được tìm thấy, và một ngôi mộ trống đang chờ ông ở Công viên Hyochang.
    th:
      title: อันจุงกึนถูกประหาร
      summary: อันจุงกึนถูกประหารในเรือนจำลวี่ชุ่น โดยสั่งเสียให้นำร่างกลับไปฝังในเกาหลีเมื่อประเทศเป็นอิสระ จนบัดนี้ยังไม่พบร่างของเขา และมีหลุมศพว่างรออยู่เคียงข้างนักสู้เพื่อเอกราชคนอื่นที่สวนฮโยชาง
    id:
      title: An Jung-geun dieksekusi
      summary: An Jung-geun dieksekusi di Penjara Lushun setelah berpesan agar dimakamkan kembali di Korea bila negerinya merdeka. Jenazahnya belum pernah ditemukan, dan sebuah makam kosong menantinya di samping para pejuang kemerdekaan lain di Taman Hyochang.
- id: 2010-sinking-of-the-cheonan
  year: 2010
  calendar: gregorian
  placeIds: [tour-3074323]
  source:
    dataset: enwiki-day-page
    reference: '03-26'
  texts:
    ko:
      title: 천안함 피격
      summary: 해군 초계함 천안함이 백령도 근해에서 침몰했고, 국제 합동 조사단은 북한의 어뢰 공격으로 결론지었으나 북한은 부인합니다. 숨진 장병 46명은 국립대전현충원의 한 묘역에 모셔져 있습니다.
    en:
      title: The sinking of the Cheonan
      summary: The navy corvette Cheonan sank near Baengnyeongdo Island, and an international investigation concluded that a North Korean torpedo was the cause, which the North denies. The forty-six sailors who died are honoured together in Daejeon National Cemetery.
    ja:
      title: 哨戒艦天安の沈没
      summary: 韓国海軍の哨戒艦天安が白翎島沖で沈没し、国際合同調査団は北朝鮮の魚雷によるものと結論づけましたが、北朝鮮は否定しています。亡くなった46人は、国立大田顕忠院の同じ墓域にまつられています。
    zh-Hans:
      title: 天安舰沉没
      summary: 韩国海军警戒舰天安号在白翎岛附近沉没，国际联合调查团认定是朝鲜鱼雷所致，朝方予以否认。四十六名遇难官兵的墓集中在国立大田显忠院。
    es:
      title: El hundimiento del Cheonan
      summary: La corbeta Cheonan se hundió cerca de la isla Baengnyeongdo, y una investigación internacional lo atribuyó a un torpedo norcoreano, algo que el Norte niega. Los cuarenta y seis marinos fallecidos son honrados juntos en el Cementerio Nacional de Daejeon.
    pt:
      title: O naufrágio da Cheonan
      summary: A corveta Cheonan afundou perto da ilha Baengnyeongdo, e uma investigação internacional atribuiu a causa a um torpedo norte-coreano, o que o Norte nega. Os quarenta e seis marinheiros mortos são homenageados juntos no Cemitério Nacional de Daejeon.
    vi:
      title: Tàu Cheonan bị chìm
      summary: Tàu hộ vệ Cheonan chìm gần đảo Baengnyeongdo, và cuộc điều tra quốc tế kết luận nguyên nhân là ngư lôi của Triều Tiên, điều mà nước này bác bỏ. Bốn mươi sáu thủy thủ thiệt mạng được tưởng niệm chung tại Nghĩa trang Quốc gia Daejeon.
    th:
      title: เรือชอนันอับปาง
      summary: เรือคอร์เวตชอนันจมใกล้เกาะแพงนยองโด คณะสอบสวนนานาชาติสรุปว่าเกิดจากตอร์ปิโดของเกาหลีเหนือ ซึ่งฝ่ายเหนือปฏิเสธ ทหารเรือที่เสียชีวิต 46 นายมีหลุมศพอยู่ด้วยกันที่สุสานแห่งชาติแทจอน
    id:
      title: Tenggelamnya Cheonan
      summary: Korvet Cheonan tenggelam dekat Pulau Baengnyeongdo, dan penyelidikan internasional menyimpulkan penyebabnya torpedo Korea Utara, yang dibantah pihak Utara. Empat puluh enam pelaut yang gugur dihormati bersama di Taman Makam Nasional Daejeon.
