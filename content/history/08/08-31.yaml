- id: 1789-sado-tomb-relocation-decided
  year: 1789
  calendar: gregorian
  lunarDate: { year: 1789, month: 7, day: 11 }
  placeIds: [tour-127447, tour-125555]
  source:
    dataset: annals
    reference: wva_11307011_001
  texts:
    ko:
      title: 정조, 아버지의 무덤을 옮기기로 하다
      summary: 정조가 사도세자의 무덤을 수원의 명당, 지금의 융릉 자리로 옮기기로 결정했습니다. 그곳의 고을은 팔달산 아래로 이주했고, 이 새 도시를 둘러 화성이 세워졌습니다.
    en:
      title: Jeongjo decides to move his father's tomb
      summary: King Jeongjo resolved to rebury Prince Sado on an auspicious hill in Suwon, the site of today's Yungneung. The town there was moved to make room, and Hwaseong Fortress later rose around the new one.
    ja:
      title: 正祖、父の墓の移転を決める
      summary: 正祖が思悼世子の墓を水原の吉地、今の隆陵の場所へ移すと決めました。そこにあった町は移転し、新しい町を囲んで後に華城が築かれました。
    zh-Hans:
      title: 正祖决定为父迁葬
      summary: 正祖决定把思悼世子迁葬到水原的吉地，即今天的隆陵。原有的城邑因此搬迁，后来环绕新城筑起了华城。
    es:
      title: Jeongjo decide trasladar la tumba de su padre
      summary: El rey Jeongjo resolvió llevar los restos del príncipe Sado a una colina propicia de Suwon, hoy Yungneung. La villa se mudó para hacer sitio, y la fortaleza Hwaseong rodeó después la nueva ciudad.
    pt:
      title: Jeongjo decide mudar o túmulo do pai
      summary: O rei Jeongjo resolveu levar os restos do príncipe Sado para uma colina auspiciosa de Suwon, hoje Yungneung. A vila foi transferida para abrir espaço, e a fortaleza Hwaseong cercou depois a nova cidade.
    vi:
      title: Jeongjo quyết định dời mộ cha
      summary: Vua Jeongjo quyết cải táng thế tử Sado về đất lành ở Suwon, nay là Yungneung. Trấn lỵ tại đó phải dời đi, và thành Hwaseong về sau được xây quanh đô thị mới.
    th:
      title: พระเจ้าชองโจตัดสินใจย้ายสุสานพระบิดา
      summary: พระเจ้าชองโจให้ย้ายพระศพองค์ชายซาโดไปยังเนินมงคลในซูวอน คือยุงนึงในปัจจุบัน เมืองเดิมต้องย้ายออก และต่อมาป้อมฮวาซองก็สร้างล้อมเมืองใหม่
    id:
      title: Jeongjo memutuskan memindahkan makam ayahnya
      summary: Raja Jeongjo memutuskan memakamkan ulang Pangeran Sado di bukit bertuah di Suwon, kini Yungneung. Kota di sana dipindahkan, dan Benteng Hwaseong kelak dibangun mengelilingi kota barunya.
