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
      summary: After decades of debate, King Sukjong's mountain refuge for the people of Seoul was built in only six months. Its wall runs for more than eleven kilometers, linking the granite peaks of today's Bukhansan National Park.
    ja:
      title: 北漢山城が完成
      summary: 数十年の議論の末に始まった北漢山城の工事が、わずか六か月で終わりました。戦時に都の人々が避難できるよう、花こう岩の峰々を結んだ城壁は十一キロを超えます。
    zh-Hans:
      title: 北汉山城筑成
      summary: 争论数十年才动工的北汉山城，仅用六个月便告完工。这座供都城百姓战时避难的山城连接座座花岗岩山峰，城墙长逾十一公里。
    es:
      title: Se termina la fortaleza Bukhansanseong
      summary: Tras décadas de debate, el refugio de montaña para los habitantes de Seúl se construyó en solo seis meses. Su muralla, de más de once kilómetros, une los picos de granito del Bukhansan.
    pt:
      title: A fortaleza Bukhansanseong fica pronta
      summary: Após décadas de debate, o refúgio de montanha para o povo de Seul foi erguido em apenas seis meses. A muralha, de mais de onze quilômetros, liga os picos de granito do Bukhansan.
    vi:
      title: Xây xong thành Bukhansanseong
      summary: Sau hàng chục năm bàn cãi, tòa thành lánh nạn cho dân Seoul hoàn tất chỉ trong sáu tháng. Tường thành dài hơn mười một kilômét nối các đỉnh đá hoa cương của Bukhansan.
    th:
      title: ป้อมพุกฮันซันซองสร้างเสร็จ
      summary: หลังถกเถียงหลายสิบปี ป้อมหลบภัยของชาวโซลสร้างเสร็จในเวลาเพียงหกเดือน กำแพงยาวกว่าสิบเอ็ดกิโลเมตรเชื่อมยอดหินแกรนิตของเขาพุกฮันซัน
    id:
      title: Benteng Bukhansanseong rampung
      summary: Setelah puluhan tahun diperdebatkan, benteng pengungsian warga Seoul selesai hanya dalam enam bulan. Temboknya yang lebih dari sebelas kilometer menghubungkan puncak granit Bukhansan.
