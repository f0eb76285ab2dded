- id: 1880-stream-dredging-approved
  year: 1880
  calendar: gregorian
  lunarDate: { year: 1880, month: 2, day: 15 }
  placeIds: [tour-129507]
  source:
    dataset: annals
    reference: wza_11702015_001
  texts:
    ko:
      title: 개천 바닥을 쳐내다
      summary: 고종이 도성 한가운데를 흐르는 개천의 바닥을 쳐내는 공사를 허락했습니다. 오늘날의 청계천인 이 물길은 산에서 쓸려 온 모래로 자주 넘쳐, 조선 후기 내내 되풀이해 준설해야 했습니다.
    en:
      title: Seoul's stream is to be dredged
      summary: King Gojong approved work to dig out the bed of the stream running through the middle of the capital. Known today as Cheonggyecheon, it kept filling with sand from the hills and had to be dredged repeatedly to prevent floods.
    ja:
      title: 都の川の浚渫を許可
      summary: 高宗は、都の中心を流れる川の底をさらう工事を許可しました。今日の清渓川であるこの川は山から流れ込む砂でたびたび埋まり、洪水を防ぐために何度も浚渫が必要でした。
    zh-Hans:
      title: 批准疏浚都城河道
      summary: 高宗批准疏浚流经都城中心的河道。这条河就是今天的清溪川，山上冲下的泥沙不断淤积，必须反复清挖才能防洪。
    es:
      title: Se aprueba dragar el arroyo de Seúl
      summary: El rey Gojong aprobó limpiar el cauce del arroyo que cruzaba el centro de la capital. Hoy llamado Cheonggyecheon, se llenaba sin cesar de arena de los montes y había que dragarlo una y otra vez para evitar inundaciones.
    pt:
      title: Aprovada a dragagem do riacho de Seul
      summary: O rei Gojong aprovou a limpeza do leito do riacho que cortava o centro da capital. Hoje chamado Cheonggyecheon, ele vivia se enchendo de areia dos morros e precisava ser dragado repetidamente para evitar enchentes.
    vi:
      title: Chuẩn y nạo vét suối kinh thành
      summary: Vua Gojong chuẩn y việc nạo vét con suối chảy qua giữa kinh thành. Dòng suối nay là Cheonggyecheon này liên tục bị cát từ núi bồi lấp nên phải nạo vét nhiều lần để phòng lũ.
    th:
      title: อนุมัติขุดลอกคลองกลางกรุง
      summary: พระเจ้าโคจงทรงอนุมัติให้ขุดลอกลำน้ำที่ไหลผ่านกลางเมืองหลวง ลำน้ำที่ปัจจุบันคือชองกเยชอนนี้ตื้นเขินเพราะทรายจากภูเขาอยู่เสมอ จึงต้องขุดลอกซ้ำแล้วซ้ำเล่าเพื่อกันน้ำท่วม
    id:
      title: Pengerukan sungai kota disetujui
      summary: Raja Gojong menyetujui pengerukan dasar sungai kecil yang membelah ibu kota. Sungai yang kini bernama Cheonggyecheon itu terus mendangkal oleh pasir dari perbukitan dan harus dikeruk berulang kali agar tidak banjir.
