- id: 1931-campaign-for-yi-sun-sin-sites
  year: 1931
  calendar: gregorian
  placeIds: [tour-125945]
  source:
    dataset: kowiki-article
    reference: 현충사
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
