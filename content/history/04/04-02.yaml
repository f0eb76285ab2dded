- id: 1795-banquet-for-lady-hyegyeong
  year: 1795
  calendar: gregorian
  lunarDate: { year: 1795, month: 2, day: 13, isLeapMonth: true }
  placeIds: [tour-125555]
  source:
    dataset: annals
    reference: wva_11902113_001
  texts:
    ko:
      title: 혜경궁의 회갑 잔치
      summary: 정조가 화성행궁 봉수당에서 어머니 혜경궁 홍씨의 회갑 잔치를 열었습니다. 춤과 음식, 상에 꽂은 꽃의 수까지 의궤에 기록되어 있어 수원에서는 지금도 이 잔치를 재현합니다.
    en:
      title: A sixtieth birthday feast at Hwaseong
      summary: King Jeongjo celebrated the sixtieth birthday of his mother, Lady Hyegyeong, with a banquet in the temporary palace at Hwaseong. The dances, dishes and even the number of flowers were recorded, which lets Suwon re-enact the feast today.
    ja:
      title: 恵慶宮の還暦の宴
      summary: 正祖は華城行宮の奉寿堂で、母の恵慶宮の還暦を祝う宴を開きました。舞や料理、飾った花の数まで記録が残っているため、水原ではいまもこの宴が再現されています。
    zh-Hans:
      title: 惠庆宫的花甲寿宴
      summary: 正祖在华城行宫奉寿堂为母亲惠庆宫举办花甲寿宴。舞蹈、菜肴乃至插花的数目都有记录，水原因此至今仍能再现这场宴会。
    es:
      title: Un banquete de sesenta años en Hwaseong
      summary: El rey Jeongjo celebró los sesenta años de su madre, la dama Hyegyeong, con un banquete en el palacio temporal de Hwaseong. Se anotaron las danzas, los platos y hasta el número de flores, lo que permite a Suwon recrear hoy la fiesta.
    pt:
      title: Um banquete de sessenta anos em Hwaseong
      summary: O rei Jeongjo celebrou os sessenta anos da mãe, a dama Hyegyeong, com um banquete no palácio temporário de Hwaseong. As danças, os pratos e até o número de flores foram registrados, o que permite a Suwon reencenar a festa hoje.
    vi:
      title: Tiệc mừng thọ sáu mươi ở Hwaseong
      summary: Vua Jeongjo mở tiệc mừng thọ sáu mươi của mẹ là bà Hyegyeong tại hành cung Hwaseong. Các điệu múa, món ăn và cả số bông hoa đều được ghi lại, nhờ đó Suwon ngày nay vẫn tái hiện được buổi yến.
    th:
      title: งานฉลองหกสิบพรรษาที่ฮวาซอง
      summary: พระเจ้าชองโจจัดงานเลี้ยงฉลองหกสิบพรรษาของพระมารดาฮเยกยองที่วังแปรพระราชฐานฮวาซอง การร่ายรำ อาหาร และแม้แต่จำนวนดอกไม้ล้วนมีบันทึก ซูวอนจึงจำลองงานนี้ได้จนทุกวันนี้
    id:
      title: Pesta ulang tahun keenam puluh di Hwaseong
      summary: Raja Jeongjo merayakan ulang tahun keenam puluh ibunya, Putri Hyegyeong, dengan jamuan di istana persinggahan Hwaseong. Tarian, hidangan, bahkan jumlah bunganya dicatat, sehingga Suwon dapat memperagakan kembali pesta itu hingga kini.
