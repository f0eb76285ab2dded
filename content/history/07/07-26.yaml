- id: 1625-namhansanseong-palace-ordered
  year: 1625
  calendar: gregorian
  lunarDate: { year: 1625, month: 6, day: 23 }
  placeIds: [tour-125449]
  source:
    dataset: annals
    reference: wpa_10306023_002
  texts:
    ko:
      title: 남한산성에 행궁을 짓게 하다
      summary: 북방의 위협이 커지자 인조가 한창 쌓고 있던 남한산성 안에 임금이 머물 행궁을 짓게 했습니다. 십여 년 뒤 인조는 바로 그곳에서 청군에 포위된 채 겨울을 났습니다.
    en:
      title: A refuge palace is ordered at Namhansanseong
      summary: With danger growing in the north, King Injo ordered an emergency palace inside the fortress then rising at Namhansanseong. Just over a decade later he spent a winter there, besieged by the Qing army.
    ja:
      title: 南漢山城に行宮の建設を命じる
      summary: 北方の脅威が高まる中、仁祖は築城中の南漢山城に王の避難用の行宮を建てさせました。十年余り後、仁祖はまさにそこで清軍に包囲され、冬を過ごします。
    zh-Hans:
      title: 下令修建南汉山城行宫
      summary: 北方威胁日增，仁祖下令在修筑中的南汉山城内建造行宫。十多年后，他正是在那里被清军围困，熬过严冬。
    es:
      title: Se ordena un palacio refugio en Namhansanseong
      summary: Ante el peligro del norte, el rey Injo mandó construir un palacio de emergencia en la fortaleza Namhansanseong, entonces en obras. Algo más de una década después pasó allí un invierno, sitiado por los Qing.
    pt:
      title: Um palácio de refúgio em Namhansanseong
      summary: Diante do perigo ao norte, o rei Injo mandou erguer um palácio de emergência na fortaleza Namhansanseong, então em obras. Pouco mais de uma década depois, passou ali um inverno, sitiado pelos Qing.
    vi:
      title: Lệnh xây hành cung ở Namhansanseong
      summary: Trước mối đe dọa phương bắc, vua Injo cho dựng hành cung lánh nạn trong thành Namhansanseong đang xây. Hơn mười năm sau, chính ông bị quân Thanh vây ở đó giữa mùa đông.
    th:
      title: สั่งสร้างวังลี้ภัยที่นัมฮันซันซอง
      summary: เมื่อภัยจากทางเหนือเพิ่มขึ้น พระเจ้าอินโจสั่งสร้างวังฉุกเฉินในป้อมนัมฮันซันซองที่กำลังก่อสร้าง สิบกว่าปีต่อมาพระองค์ถูกทัพชิงล้อมอยู่ที่นั่นกลางฤดูหนาว
    id:
      title: Istana pengungsian di Namhansanseong
      summary: Karena ancaman dari utara, Raja Injo memerintahkan pembangunan istana darurat di Benteng Namhansanseong yang sedang dibangun. Satu dasawarsa lebih kemudian, ia dikepung pasukan Qing di sana pada musim dingin.
