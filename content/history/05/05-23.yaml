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
- id: 1931-campaign-for-yi-sun-sin-sites
  year: 1931
  calendar: gregorian
  placeIds: [tour-125945]
  source:
    dataset: web
    reference: https://chungju.grandculture.net/asan/toc/GC07100413
  texts:
    ko:
      title: 이순신 유적을 지킨 성금
      summary: 이순신의 묘에 딸린 땅이 빚 때문에 경매에 넘어간다는 보도가 나오자 충무공 유적 보존회가 결성되었습니다. 일제 강점기에 전국에서 모인 성금으로 빚을 갚고 이듬해 현충사를 다시 세웠습니다.
    en:
      title: Koreans rally to save Yi Sun-sin's land
      summary: After newspapers reported that land attached to Admiral Yi Sun-sin's grave faced auction for debt, a preservation society was formed. Donations from across colonial Korea paid off the debt and rebuilt his shrine, Hyeonchungsa, the following year.
    ja:
      title: 李舜臣の遺跡を守った募金
      summary: 李舜臣の墓に付属する土地が借金で競売にかけられると報じられ、遺跡の保存会が結成されました。植民地下の全国から集まった寄付で借金を返し、翌年には顕忠祠が再建されました。
    zh-Hans:
      title: 捐款守护李舜臣遗迹
      summary: 报纸披露李舜臣墓的附属土地因债务面临拍卖后，遗迹保存会随即成立。日据下的各地民众捐款还清了债务，并于次年重建显忠祠。
    es:
      title: Una colecta salva las tierras de Yi Sun-sin
      summary: Al publicarse que las tierras de la tumba del almirante Yi Sun-sin iban a subastarse por deudas, se formó una sociedad de conservación. Donativos de toda la Corea colonial saldaron la deuda y reconstruyeron al año siguiente su santuario, Hyeonchungsa.
    pt:
      title: Doações salvam as terras de Yi Sun-sin
      summary: Quando os jornais noticiaram que as terras do túmulo do almirante Yi Sun-sin iriam a leilão por dívidas, formou-se uma sociedade de preservação. Doações de toda a Coreia colonial quitaram a dívida e reergueram no ano seguinte seu santuário, Hyeonchungsa.
    vi:
      title: Quyên góp giữ đất của Yi Sun-sin
      summary: Khi báo đưa tin đất hương hỏa của mộ Đô đốc Yi Sun-sin sắp bị đấu giá vì nợ, một hội bảo tồn được thành lập. Tiền quyên góp từ khắp đất nước thuộc địa đã trả hết nợ và dựng lại Đền Hyeonchungsa vào năm sau.
    th:
      title: เงินบริจาครักษาที่ดินของอีซุนชิน
      summary: เมื่อมีข่าวว่าที่ดินของสุสานแม่ทัพอีซุนชินจะถูกประมูลใช้หนี้ จึงมีการตั้งสมาคมอนุรักษ์ขึ้น เงินบริจาคจากทั่วเกาหลียุคอาณานิคมใช้หนี้จนหมดและสร้างศาลฮยอนชุงซาขึ้นใหม่ในปีถัดมา
    id:
      title: Sumbangan menyelamatkan tanah Yi Sun-sin
      summary: Setelah koran memberitakan tanah makam Laksamana Yi Sun-sin akan dilelang karena utang, sebuah perhimpunan pelestarian dibentuk. Sumbangan dari seluruh Korea yang terjajah melunasi utang itu dan membangun kembali kuilnya, Hyeonchungsa, pada tahun berikutnya.
