- id: 1832-stream-dredging-rules
  year: 1832
  calendar: gregorian
  lunarDate: { year: 1832, month: 8, day: 13 }
  placeIds: [tour-129507]
  source:
    dataset: annals
    reference: wwa_13208013_002
  texts:
    ko:
      title: 청계천 준설 규정을 마련하다
      summary: 비변사가 모래가 쌓인 도성의 개천을 쳐내기 위한 세부 규정을 순조에게 올렸습니다. 오늘날의 청계천인 이 물길은 큰비가 오면 넘치곤 해서, 바닥을 파내는 일이 서울의 큰 공사였습니다.
    en:
      title: Rules for dredging Seoul's stream
      summary: The state council submitted regulations to King Sunjo for clearing silt from the stream through the capital. Now called Cheonggyecheon, it often flooded homes in heavy rain, so dredging it was among the city's largest public works.
    ja:
      title: 清渓川の浚渫規定を定める
      summary: 都を流れる川の土砂をさらうための規定が、純祖に提出されました。今の清渓川は大雨のたびにあふれて家々を水浸しにすることが多く、浚渫はソウル有数の大工事でした。
    zh-Hans:
      title: 拟定清溪川疏浚章程
      summary: 备边司向纯祖呈上清理都城河道淤沙的章程。这条今称清溪川的河遇大雨常常泛滥，淹没民居，疏浚因此成为首尔的重大工程。
    es:
      title: Normas para dragar el arroyo de Seúl
      summary: El consejo de Estado presentó al rey Sunjo un reglamento para limpiar de sedimentos el arroyo de la capital. El actual Cheonggyecheon solía inundar las casas con las lluvias fuertes, y dragarlo era una de las mayores obras públicas de la ciudad.
    pt:
      title: Regras para dragar o riacho de Seul
      summary: O conselho de Estado apresentou ao rei Sunjo um regulamento para desassorear o riacho da capital. O atual Cheonggyecheon costumava inundar as casas nas chuvas fortes, e dragá-lo era uma das maiores obras públicas da cidade.
    vi:
      title: Quy định nạo vét suối kinh thành
      summary: Triều thần dâng vua Sunjo quy định nạo vét con suối chảy qua kinh thành. Dòng suối nay là Cheonggyecheon hay làm ngập nhà cửa khi mưa lớn, nên nạo vét là đại công trình của Seoul.
    th:
      title: ออกระเบียบขุดลอกคลองในโซล
      summary: สภาขุนนางถวายระเบียบขุดลอกคลองกลางเมืองหลวงแด่พระเจ้าซุนโจ คลองที่ปัจจุบันชื่อชองกเยชอนมักเอ่อท่วมบ้านเรือนยามฝนหนัก การขุดลอกจึงเป็นงานโยธาใหญ่ของเมือง
    id:
      title: Aturan pengerukan sungai Seoul
      summary: Dewan negara mengajukan aturan pengerukan sungai ibu kota kepada Raja Sunjo. Sungai yang kini bernama Cheonggyecheon itu kerap membanjiri rumah saat hujan lebat, sehingga pengerukannya termasuk pekerjaan umum terbesar di kota.
