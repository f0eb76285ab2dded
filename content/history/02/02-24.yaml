- id: 1637-surrender-at-samjeondo
  year: 1637
  calendar: gregorian
  lunarDate: { year: 1637, month: 1, day: 30 }
  placeIds: [tour-125449, tour-754052]
  source:
    dataset: annals
    reference: wpa_11501030_002
  texts:
    ko:
      title: 삼전도의 항복
      summary: 한겨울 한 달 반을 버틴 인조가 남한산성을 나와 삼전도에서 청 태종에게 세 번 절하고 아홉 번 머리를 조아렸습니다. 청의 요구로 세운 비석은 지금 석촌호수 곁에 서 있습니다.
    en:
      title: The surrender at Samjeondo
      summary: After a winter siege of a month and a half, King Injo left Namhansanseong Fortress and bowed to the ground before the Qing emperor at Samjeondo. The victory stele that the Qing demanded now stands beside Seokchon Lake.
    ja:
      title: 三田渡の降伏
      summary: 真冬に1か月半籠城した仁祖は南漢山城を出て、三田渡で清の皇帝に三跪九叩頭の礼を行いました。清の要求で建てられた碑は、いま石村湖のほとりに立っています。
    zh-Hans:
      title: 三田渡投降
      summary: 在严冬中被围一个半月后，仁祖走出南汉山城，在三田渡向清太宗行三跪九叩之礼。应清朝要求所立的石碑，如今立在石村湖畔。
    es:
      title: La rendición de Samjeondo
      summary: Tras mes y medio de asedio invernal, el rey Injo salió de la Fortaleza Namhansanseong y se postró ante el emperador Qing en Samjeondo. La estela de victoria que exigieron los Qing está hoy junto al lago Seokchon.
    pt:
      title: A rendição de Samjeondo
      summary: Após um mês e meio de cerco no inverno, o rei Injo deixou a Fortaleza Namhansanseong e prostrou-se diante do imperador Qing em Samjeondo. A estela da vitória exigida pelos Qing fica hoje ao lado do lago Seokchon.
    vi:
      title: Đầu hàng ở Samjeondo
      summary: Sau một tháng rưỡi bị vây giữa mùa đông, vua Injo rời Thành Namhansanseong và quỳ lạy hoàng đế nhà Thanh tại Samjeondo. Tấm bia chiến thắng dựng theo yêu cầu của nhà Thanh nay đứng bên Hồ Seokchon.
    th:
      title: การยอมจำนนที่ซัมจอนโด
      summary: หลังถูกล้อมกลางฤดูหนาวเดือนครึ่ง พระเจ้าอินโจเสด็จออกจากป้อมนัมฮันซันซองและหมอบคำนับจักรพรรดิชิงที่ซัมจอนโด ศิลาประกาศชัยที่ชิงบังคับให้สร้างปัจจุบันตั้งอยู่ริมทะเลสาบซอกชน
    id:
      title: Penyerahan di Samjeondo
      summary: Setelah dikepung satu setengah bulan pada musim dingin, Raja Injo keluar dari Benteng Namhansanseong dan bersujud kepada kaisar Qing di Samjeondo. Prasasti kemenangan yang dituntut Qing kini berdiri di tepi Danau Seokchon.
