- id: 1707-hyeonchungsa-named
  year: 1707
  calendar: gregorian
  lunarDate: { year: 1707, month: 2, day: 6 }
  placeIds: [tour-125945]
  source:
    dataset: annals
    reference: wsa_13302006_005
  texts:
    ko:
      title: 현충사, 이름을 받다
      summary: 숙종이 아산의 선비들이 청해 세운 이순신의 사당에 충성을 드러낸다는 뜻의 현충이라는 이름을 내렸습니다. 장군이 살던 옛집 곁의 현충사에는 그때 내린 현판이 전합니다.
    en:
      title: A royal name for Yi Sun-sin's shrine
      summary: King Sukjong gave the name Hyeonchung, meaning loyalty made manifest, to the shrine that scholars in Asan had raised to Admiral Yi Sun-sin. The royal name board is still kept at Hyeonchungsa, beside the house where the admiral lived.
    ja:
      title: 顕忠祠の名を賜る
      summary: 粛宗は、牙山の儒者たちの願いで建てられた李舜臣の祠堂に、忠義をあらわすという意味の顕忠の名を授けました。将軍の旧宅に隣り合う顕忠祠には、その扁額が伝わっています。
    zh-Hans:
      title: 显忠祠获赐名
      summary: 肃宗为牙山儒生请建的李舜臣祠堂赐名“显忠”，意为彰显忠义。当年颁下的匾额至今保存在将军故居旁的显忠祠。
    es:
      title: Un nombre real para el santuario de Yi Sun-sin
      summary: El rey Sukjong dio el nombre de Hyeonchung, lealtad manifiesta, al santuario que los letrados de Asan habían dedicado al almirante Yi Sun-sin. La placa real se conserva en Hyeonchungsa, junto a la casa donde vivió el almirante.
    pt:
      title: Um nome real para o santuário de Yi Sun-sin
      summary: O rei Sukjong deu o nome de Hyeonchung, lealdade manifesta, ao santuário que os letrados de Asan haviam dedicado ao almirante Yi Sun-sin. A placa real é preservada em Hyeonchungsa, ao lado da casa onde o almirante viveu.
    vi:
      title: Vua ban tên cho đền thờ Yi Sun-sin
      summary: Vua Sukjong ban tên Hyeonchung, nghĩa là làm rạng lòng trung, cho ngôi đền mà nho sĩ Asan dựng thờ Đô đốc Yi Sun-sin. Tấm biển vua ban vẫn được giữ ở Hyeonchungsa, cạnh ngôi nhà đô đốc từng sống.
    th:
      title: นามพระราชทานแด่ศาลอีซุนชิน
      summary: พระเจ้าซุกจงพระราชทานนามฮยอนชุง แปลว่าความภักดีอันประจักษ์ แก่ศาลที่บัณฑิตเมืองอาซันสร้างถวายแม่ทัพอีซุนชิน ป้ายพระราชทานยังเก็บรักษาอยู่ที่ฮยอนชุงซา ข้างบ้านที่แม่ทัพเคยอาศัย
    id:
      title: Nama dari raja untuk kuil Yi Sun-sin
      summary: Raja Sukjong menganugerahkan nama Hyeonchung, yang berarti kesetiaan yang nyata, kepada kuil yang didirikan cendekiawan Asan bagi Laksamana Yi Sun-sin. Papan nama itu masih tersimpan di Hyeonchungsa, di samping rumah sang laksamana.
