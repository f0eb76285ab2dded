- id: 1592-imjin-war-begins
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 4, day: 13 }
  placeIds: [tour-126833, tour-2654613]
  source:
    dataset: annals
    reference: wna_12504013_001
  texts:
    ko:
      title: 임진왜란 발발
      summary: 도요토미 히데요시가 보낸 일본 함대가 부산 앞바다에 나타나, 명까지 참전하며 조선을 황폐하게 한 7년 전쟁이 시작되었습니다. 두 차례 공방전이 벌어진 진주성 안의 국립진주박물관은 이 전쟁을 전문으로 다룹니다.
    en:
      title: The Imjin War begins
      summary: A Japanese fleet sent by Toyotomi Hideyoshi appeared off Busan, beginning a war that drew in Ming China and devastated Korea until 1598. The national museum inside Jinjuseong Fortress, itself the scene of two sieges, is devoted to the conflict.
    ja:
      title: 文禄の役が始まる
      summary: 豊臣秀吉が送った船団が釜山沖に現れ、明も参戦して1598年まで朝鮮を荒廃させる戦争が始まりました。二度の攻防の舞台となった晋州城には、この戦争を専門に扱う国立博物館があります。
    zh-Hans:
      title: 壬辰倭乱爆发
      summary: 丰臣秀吉派出的日本船队出现在釜山近海，一场把明朝也卷入、使朝鲜满目疮痍的战争由此开始，直到1598年才结束。两度遭围攻的晋州城内，设有专门介绍这场战争的国立博物馆。
    es:
      title: Comienza la guerra Imjin
      summary: Una flota japonesa enviada por Toyotomi Hideyoshi apareció frente a Busan e inició una guerra que implicó a la China Ming y devastó Corea hasta 1598. El museo nacional de la Fortaleza Jinjuseong, escenario de dos asedios, está dedicado al conflicto.
    pt:
      title: Começa a Guerra Imjin
      summary: Uma frota japonesa enviada por Toyotomi Hideyoshi surgiu diante de Busan, iniciando uma guerra que envolveu a China Ming e devastou a Coreia até 1598. O museu nacional da Fortaleza Jinjuseong, palco de dois cercos, é dedicado ao conflito.
    vi:
      title: Chiến tranh Nhâm Thìn bùng nổ
      summary: Hạm đội Nhật do Toyotomi Hideyoshi phái đến xuất hiện ngoài khơi Busan, mở đầu cuộc chiến lôi kéo cả nhà Minh và tàn phá Joseon đến năm 1598. Bảo tàng quốc gia trong Thành Jinjuseong, nơi hai lần bị vây, chuyên về cuộc chiến này.
    th:
      title: สงครามอิมจินเริ่มขึ้น
      summary: กองเรือญี่ปุ่นที่โทโยโตมิ ฮิเดโยชิส่งมาปรากฏนอกฝั่งปูซาน เปิดสงครามที่ดึงราชวงศ์หมิงเข้าร่วมและทำลายเกาหลีจนถึง ค.ศ. 1598 พิพิธภัณฑสถานแห่งชาติในป้อมชินจูซองซึ่งเคยถูกล้อมสองครั้งจัดแสดงสงครามนี้โดยเฉพาะ
    id:
      title: Perang Imjin pecah
      summary: Armada Jepang kiriman Toyotomi Hideyoshi muncul di lepas pantai Busan, mengawali perang yang menyeret Dinasti Ming dan memorakporandakan Korea hingga 1598. Museum nasional di Benteng Jinjuseong, yang dua kali dikepung, khusus membahas perang ini.
