- id: 1871-academies-abolished
  year: 1871
  calendar: gregorian
  lunarDate: { year: 1871, month: 3, day: 20 }
  placeIds: [tour-127454, tour-126201, tour-129679]
  source:
    dataset: annals
    reference: wza_10803020_004
  texts:
    ko:
      title: 서원 철폐령
      summary: 운현궁의 흥선대원군이 세금을 면제받으며 당쟁의 근거지가 된 전국의 서원을 47곳만 남기고 없애게 했습니다. 소수서원과 도동서원을 비롯해 오늘날 세계유산이 된 아홉 서원은 모두 이때 살아남은 곳입니다.
    en:
      title: Most Confucian academies are closed
      summary: The Daewongun, governing from Unhyeongung, ordered all but forty-seven of the country's Confucian academies closed, seeing them as tax-free bases of faction. The nine that are now World Heritage sites, including Sosu Seowon and Dodong Seowon, were all among those spared.
    ja:
      title: 書院撤廃令
      summary: 雲峴宮の興宣大院君は、税を免れ党争の拠点となっていた全国の書院を、47か所を除いて廃止させました。紹修書院や道東書院など、現在世界遺産の九つの書院は、いずれもこのとき残されたものです。
    zh-Hans:
      title: 书院裁撤令
      summary: 坐镇云岘宫的兴宣大院君认为书院免税又助长党争，下令除四十七所外全部裁撤。绍修书院、道东书院等如今列为世界遗产的九所书院，都是当时得以保留的。
    es:
      title: Cierre de las academias confucianas
      summary: El Daewongun, que gobernaba desde Unhyeongung, cerró todas las academias confucianas salvo cuarenta y siete, por ser focos de facciones exentos de impuestos. Las nueve que hoy son Patrimonio Mundial, como Sosu Seowon y Dodong Seowon, estuvieron entre las salvadas.
    pt:
      title: Fechamento das academias confucianas
      summary: O Daewongun, que governava de Unhyeongung, fechou todas as academias confucianas, exceto quarenta e sete, por serem redutos de facções isentos de impostos. As nove que hoje são Patrimônio Mundial, como Sosu Seowon e Dodong Seowon, estavam entre as poupadas.
    vi:
      title: Lệnh đóng cửa các trường Nho học
      summary: Đại viện quân ở Unhyeongung ra lệnh đóng mọi trường Nho học trừ bốn mươi bảy nơi, vì coi đó là ổ bè phái được miễn thuế. Chín trường nay là Di sản Thế giới, như Sosu Seowon và Dodong Seowon, đều thuộc số được giữ lại.
    th:
      title: คำสั่งปิดสำนักขงจื๊อ
      summary: แทวอนกุนซึ่งบริหารจากวังอุนฮยอนกุงสั่งปิดสำนักขงจื๊อทั่วประเทศให้เหลือ 47 แห่ง เพราะเห็นว่าเป็นฐานของฝักฝ่ายที่ไม่เสียภาษี เก้าแห่งที่เป็นมรดกโลกในปัจจุบัน เช่น โซซูซอวอนและโทดงซอวอน ล้วนรอดมาในครั้งนั้น
    id:
      title: Sebagian besar akademi Konfusianis ditutup
      summary: Daewongun, yang memerintah dari Unhyeongung, menutup semua akademi Konfusianis kecuali empat puluh tujuh, karena dianggap sarang faksi yang bebas pajak. Sembilan akademi yang kini Warisan Dunia, termasuk Sosu Seowon dan Dodong Seowon, semuanya termasuk yang selamat.
