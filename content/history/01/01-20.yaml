- id: 1801-jeongjo-portrait-sent-to-hwaseong
  year: 1801
  calendar: gregorian
  lunarDate: { year: 1800, month: 12, day: 6 }
  placeIds: [tour-125555]
  source:
    dataset: annals
    reference: wwa_10012006_001
  texts:
    ko:
      title: 정조의 어진, 화성으로
      summary: 정조가 세상을 떠난 지 다섯 달 만에 조정이 그의 초상화 한 점을 화성행궁으로 보냈습니다. 그가 세운 성곽 도시에는 그해 어진을 모시는 전각 화령전이 들어섰습니다.
    en:
      title: Jeongjo's portrait goes to Hwaseong
      summary: Five months after King Jeongjo died, the court sent one of his portraits to the temporary palace at Hwaseong in Suwon. Later that year a portrait hall, Hwaryeongjeon, was built for him inside the walled city he had founded.
    ja:
      title: 正祖の肖像画が華城へ
      summary: 正祖の死から5か月後、朝廷はその肖像画の一つを水原の華城行宮に送りました。正祖が築いた城郭都市には、この年、肖像画をまつる華寧殿が建てられました。
    zh-Hans:
      title: 正祖御真送往华城
      summary: 正祖去世五个月后，朝廷把他的一幅肖像送往水原华城行宫。同年，在他亲手营建的这座城中建起了供奉御真的华宁殿。
    es:
      title: El retrato de Jeongjo viaja a Hwaseong
      summary: Cinco meses después de morir el rey Jeongjo, la corte envió uno de sus retratos al palacio temporal de Hwaseong, en Suwon. Ese año se levantó para su efigie el pabellón Hwaryeongjeon, dentro de la ciudad amurallada que él había fundado.
    pt:
      title: O retrato de Jeongjo vai para Hwaseong
      summary: Cinco meses após a morte do rei Jeongjo, a corte enviou um de seus retratos ao palácio temporário de Hwaseong, em Suwon. Naquele ano, ergueu-se para sua efígie o pavilhão Hwaryeongjeon, dentro da cidade murada que ele fundara.
    vi:
      title: Chân dung vua Jeongjo về Hwaseong
      summary: Năm tháng sau khi vua Jeongjo băng hà, triều đình gửi một bức chân dung của ông đến hành cung Hwaseong ở Suwon. Cùng năm, điện thờ chân dung Hwaryeongjeon được dựng trong tòa thành do chính ông lập nên.
    th:
      title: พระบรมสาทิสลักษณ์พระเจ้าชองโจสู่ฮวาซอง
      summary: ห้าเดือนหลังพระเจ้าชองโจสวรรคต ราชสำนักส่งภาพเหมือนของพระองค์ภาพหนึ่งไปยังวังแปรพระราชฐานฮวาซองในซูวอน ปีเดียวกันนั้นมีการสร้างหอฮวารยองจอนไว้ประดิษฐานภาพภายในเมืองป้อมที่พระองค์ทรงสร้าง
    id:
      title: Potret Jeongjo dikirim ke Hwaseong
      summary: Lima bulan setelah Raja Jeongjo mangkat, istana mengirim salah satu potretnya ke istana persinggahan Hwaseong di Suwon. Pada tahun itu juga, balai potret Hwaryeongjeon dibangun di dalam kota berbenteng yang ia dirikan.
