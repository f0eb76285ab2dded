- id: 1781-gyujanggak-rules
  year: 1781
  calendar: gregorian
  lunarDate: { year: 1781, month: 2, day: 13 }
  placeIds: [tour-127642]
  source:
    dataset: annals
    reference: wva_10502013_004
  texts:
    ko:
      title: 규장각의 틀이 갖추어지다
      summary: 정조가 세운 왕실 도서관 규장각의 운영 규정이 갖추어져, 젊은 학자를 기르고 개혁을 뒷받침하는 기관으로 자리 잡았습니다. 그 2층 건물은 창덕궁 후원에서 부용지를 내려다보고 있습니다.
    en:
      title: Rules for the royal library
      summary: Regulations were completed for Gyujanggak, the royal library that King Jeongjo used to train young scholars and support his reforms. Its two-storey hall still looks down on Buyongji Pond in the rear garden of Changdeokgung Palace.
    ja:
      title: 奎章閣の規則が整う
      summary: 正祖が設けた王室図書館、奎章閣の運営規則が整い、若い学者を育てて改革を支える機関となりました。その二階建ての建物は、昌徳宮の後苑で芙蓉池を見下ろしています。
    zh-Hans:
      title: 奎章阁规制完备
      summary: 正祖设立的王室图书馆奎章阁订立了完整的规章，成为培养年轻学者、支持改革的机构。它的两层楼阁至今仍在昌德宫后苑俯临芙蓉池。
    es:
      title: Normas para la biblioteca real
      summary: Se completó el reglamento de Gyujanggak, la biblioteca real con la que el rey Jeongjo formaba a jóvenes eruditos y sostenía sus reformas. Su edificio de dos plantas aún domina el estanque Buyongji, en el jardín trasero del Palacio Changdeokgung.
    pt:
      title: Regras para a biblioteca real
      summary: Ficou pronto o regulamento de Gyujanggak, a biblioteca real com que o rei Jeongjo formava jovens eruditos e sustentava suas reformas. O prédio de dois andares ainda domina o lago Buyongji, no jardim dos fundos do Palácio Changdeokgung.
    vi:
      title: Quy chế cho thư viện hoàng gia
      summary: Quy chế của Gyujanggak, thư viện hoàng gia mà vua Jeongjo dùng để đào tạo học giả trẻ và hỗ trợ cải cách, được hoàn thiện. Tòa lầu hai tầng ấy vẫn nhìn xuống ao Buyongji trong hậu uyển Cung điện Changdeokgung.
    th:
      title: ระเบียบของหอสมุดหลวง
      summary: ระเบียบของคยูจังกัก หอสมุดหลวงที่พระเจ้าชองโจใช้ฝึกบัณฑิตหนุ่มและหนุนการปฏิรูป จัดทำเสร็จสมบูรณ์ อาคารสองชั้นของหอยังตั้งอยู่เหนือสระพูยงจีในอุทยานหลังพระราชวังชางด็อกกุง
    id:
      title: Aturan bagi perpustakaan kerajaan
      summary: Tata tertib Gyujanggak, perpustakaan kerajaan yang dipakai Raja Jeongjo untuk mendidik sarjana muda dan menopang pembaruannya, rampung disusun. Gedung dua tingkatnya masih menghadap Kolam Buyongji di taman belakang Istana Changdeokgung.
