- id: 1711-bukhansanseong-completed
  year: 1711
  calendar: gregorian
  lunarDate: { year: 1711, month: 10, day: 19 }
  placeIds: [tour-127220]
  source:
    dataset: annals
    reference: wsa_13710019_001
  texts:
    ko:
      title: 북한산성을 다 쌓다
      summary: 수십 년의 논쟁 끝에 시작한 북한산성 공사가 불과 여섯 달 만에 끝났습니다. 전란 때 도성 사람들이 피할 수 있도록 화강암 봉우리들을 이은 성벽은 11킬로미터가 넘습니다.
    en:
      title: Bukhansanseong Fortress is finished
      summary: After decades of debate, King Sukjong's mountain refuge for the people of Seoul was built in only six months. Its wall runs for more than eleven kilometres, linking the granite peaks of today's Bukhansan National Park.
    ja:
      title: 北漢山城が完成
      summary: 数十年の議論の末に粛宗が始めた北漢山城の工事が、わずか六か月で終わりました。戦時に都の人々が避難できるよう、今の北漢山国立公園の花こう岩の峰々を結んだ城壁は十一キロを超えます。
    zh-Hans:
      title: 北汉山城筑成
      summary: 争论数十年才由肃宗下令动工的北汉山城，仅用六个月便告完工。这座供都城百姓战时避难的山城连接今北汉山国立公园的座座花岗岩山峰，城墙长逾十一公里。
    es:
      title: Se termina la fortaleza Bukhansanseong
      summary: Tras décadas de debate, el refugio de montaña del rey Sukjong para los habitantes de Seúl se construyó en solo seis meses. Su muralla, de más de once kilómetros, une los picos de granito del actual Parque Nacional Bukhansan.
    pt:
      title: A fortaleza Bukhansanseong fica pronta
      summary: Após décadas de debate, o refúgio de montanha do rei Sukjong para o povo de Seul foi erguido em apenas seis meses. A muralha, de mais de onze quilômetros, liga os picos de granito do atual Parque Nacional Bukhansan.
    vi:
      title: Xây xong thành Bukhansanseong
      summary: Sau hàng chục năm bàn cãi, tòa thành trên núi mà vua Sukjong xây cho dân Seoul lánh nạn hoàn tất chỉ trong sáu tháng. Tường thành dài hơn mười một kilômét nối các đỉnh đá hoa cương của Vườn quốc gia Bukhansan ngày nay.
    th:
      title: ป้อมพุกฮันซันซองสร้างเสร็จ
      summary: หลังถกเถียงหลายสิบปี ป้อมหลบภัยบนภูเขาที่พระเจ้าซุกจงให้สร้างเพื่อชาวโซลก็แล้วเสร็จในเวลาเพียงหกเดือน กำแพงยาวกว่าสิบเอ็ดกิโลเมตรเชื่อมยอดหินแกรนิตในอุทยานแห่งชาติพุกฮันซันปัจจุบัน
    id:
      title: Benteng Bukhansanseong rampung
      summary: Setelah puluhan tahun diperdebatkan, benteng pengungsian di gunung yang dibangun Raja Sukjong bagi warga Seoul selesai hanya dalam enam bulan. Temboknya yang lebih dari sebelas kilometer menghubungkan puncak granit di Taman Nasional Bukhansan sekarang.
