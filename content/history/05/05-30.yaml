- id: 1760-dredging-officials-rewarded
  year: 1760
  calendar: gregorian
  lunarDate: { year: 1760, month: 4, day: 16 }
  placeIds: [tour-129507, tour-127642]
  source:
    dataset: annals
    reference: wua_13604016_001
  texts:
    ko:
      title: 청계천 준설을 마치고
      summary: '20만 명이 넘는 일손으로 두 달 가까이 개천 바닥을 파낸 뒤, 영조가 궁궐 후원에서 활쏘기를 열고 담당 관리들의 품계를 올려 주었습니다. 그는 오늘날의 청계천을 다스린 이 공사를 평생의 큰 업적으로 꼽았습니다.'
    en:
      title: Celebrating the great dredging
      summary: After some two hundred thousand workers had spent two months digging out Seoul's flood-prone stream, King Yeongjo held an archery contest in the palace garden and promoted the officials in charge. He counted the work on today's Cheonggyecheon among his greatest achievements.
    ja:
      title: 大浚渫の完了を祝う
      summary: 延べ約20万人が2か月かけて都の川底をさらったあと、英祖は王宮の庭で弓の会を開き、担当の役人を昇進させました。今日の清渓川を治めたこの工事を、英祖は生涯の大きな業績に数えています。
    zh-Hans:
      title: 庆祝疏浚完工
      summary: 约二十万人次用两个月疏浚了都城常泛滥的河道，英祖随后在宫苑举行射箭比试，并为主事官员晋级。他把治理今天清溪川的这项工程视为平生一大功绩。
    es:
      title: Celebración del gran dragado
      summary: Después de que unos doscientos mil trabajadores limpiaran en dos meses el arroyo de Seúl, el rey Yeongjo celebró un torneo de arco en el jardín del palacio y ascendió a los responsables. Contaba esa obra en el actual Cheonggyecheon entre sus mayores logros.
    pt:
      title: Celebração da grande dragagem
      summary: Depois que cerca de duzentos mil trabalhadores limparam em dois meses o riacho de Seul, o rei Yeongjo fez um torneio de arco no jardim do palácio e promoveu os responsáveis. Ele contava essa obra no atual Cheonggyecheon entre seus maiores feitos.
    vi:
      title: Mừng cuộc đại nạo vét
      summary: Sau khi khoảng hai trăm nghìn lượt người nạo vét con suối hay ngập của Seoul trong hai tháng, vua Yeongjo mở cuộc thi bắn cung ở ngự uyển và thăng phẩm các quan phụ trách. Ông coi công trình trên Cheonggyecheon ngày nay là một thành tựu lớn của đời mình.
    th:
      title: ฉลองการขุดลอกครั้งใหญ่
      summary: หลังแรงงานราวสองแสนคนขุดลอกลำน้ำที่ท่วมบ่อยของโซลอยู่สองเดือน พระเจ้ายองโจจัดแข่งยิงธนูในอุทยานหลวงและเลื่อนยศขุนนางผู้คุมงาน พระองค์นับงานที่คลองชองกเยชอนในปัจจุบันนี้เป็นผลงานสำคัญแห่งรัชกาล
    id:
      title: Merayakan pengerukan besar
      summary: Setelah sekitar dua ratus ribu pekerja mengeruk sungai Seoul yang rawan banjir selama dua bulan, Raja Yeongjo menggelar lomba memanah di taman istana dan menaikkan pangkat para penanggung jawab. Ia menganggap proyek di Cheonggyecheon itu salah satu prestasi terbesarnya.
