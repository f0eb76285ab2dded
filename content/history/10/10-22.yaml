- id: 2002-kim-gu-museum-opens
  year: 2002
  calendar: gregorian
  placeIds: [tour-127643]
  source:
    dataset: tourapi
    reference: '130473'
  texts:
    ko:
      title: 백범김구기념관 개관
      summary: 임시정부 주석 김구의 삶과 독립운동을 다루는 기념관이 그의 묘소가 있는 효창공원에 문을 열었습니다. 전시는 동학에 몸담은 청년기부터 분단을 막으려 한 말년까지 이어집니다.
    en:
      title: The Kim Gu museum opens
      summary: A museum devoted to Provisional Government leader Kim Gu opened beside his grave in Hyochang Park. Its galleries run from his youth in the Donghak movement to his last efforts to keep Korea from being divided.
    ja:
      title: 白凡金九記念館が開館
      summary: 臨時政府主席、金九の記念館が、墓のある孝昌公園に開館しました。展示は東学に加わった青年期から、分断を防ごうとした晩年までをたどります。
    zh-Hans:
      title: 白凡金九纪念馆开馆
      summary: 临时政府主席金九的纪念馆在其墓地所在的孝昌公园开馆。展览从他投身东学的青年时代，讲到力阻分裂的晚年。
    es:
      title: Abre el museo de Kim Gu
      summary: Un museo sobre Kim Gu, líder del Gobierno Provisional, abrió junto a su tumba, en el parque Hyochang. Abarca desde su juventud en el movimiento Donghak hasta sus últimos intentos de evitar la división de Corea.
    pt:
      title: Abre o museu de Kim Gu
      summary: Um museu sobre Kim Gu, líder do Governo Provisório, abriu ao lado de seu túmulo, no parque Hyochang. Vai da juventude no movimento Donghak aos últimos esforços para evitar a divisão da Coreia.
    vi:
      title: Mở cửa nhà lưu niệm Kim Gu
      summary: Nhà lưu niệm Kim Gu, lãnh tụ Chính phủ lâm thời, mở cửa cạnh mộ ông ở công viên Hyochang. Trưng bày trải từ thời trẻ theo Đông học đến những nỗ lực cuối đời ngăn chia cắt đất nước.
    th:
      title: เปิดพิพิธภัณฑ์คิมกู
      summary: พิพิธภัณฑ์ของคิมกู ผู้นำรัฐบาลเฉพาะกาล เปิดข้างสุสานของเขาในสวนฮโยชัง นิทรรศการเล่าตั้งแต่วัยหนุ่มในขบวนการทงฮักจนถึงความพยายามครั้งสุดท้ายที่จะยับยั้งการแบ่งประเทศ
    id:
      title: Museum Kim Gu dibuka
      summary: Museum tentang Kim Gu, pemimpin Pemerintahan Sementara, dibuka di samping makamnya di Taman Hyochang. Isinya merentang dari masa muda dalam gerakan Donghak hingga upaya terakhirnya mencegah pembelahan Korea.
