- id: 1779-namhansanseong-repairs-completed
  year: 1779
  calendar: gregorian
  lunarDate: { year: 1779, month: 6, day: 18 }
  placeIds: [tour-125449]
  source:
    dataset: annals
    reference: wva_10306018_001
  texts:
    ko:
      title: 남한산성 보수를 마치다
      summary: 정조의 명으로 남한산성의 낡은 성벽을 크게 고쳐 쌓는 공사가 끝났습니다. 그해 가을 정조는 몸소 산성을 찾아 백성과 군사들의 형편을 살폈습니다.
    en:
      title: Namhansanseong's walls are renewed
      summary: Workers finished a major repair of the ageing walls of Namhansanseong Fortress on King Jeongjo's orders. That autumn the king came up the mountain himself to see how its residents and garrison were faring.
    ja:
      title: 南漢山城の修築が完了
      summary: 正祖の命で進められた、南漢山城の古い城壁の大規模な修築が終わりました。その秋、正祖は自ら山城を訪れ、住民と兵士の様子を確かめました。
    zh-Hans:
      title: 南汉山城修缮完工
      summary: 奉正祖之命，南汉山城老旧城墙的大规模修缮告竣。当年秋天，正祖亲临山城，察看百姓和守军的情况。
    es:
      title: Se renuevan las murallas de Namhansanseong
      summary: Concluyó la gran reparación de las viejas murallas de la fortaleza Namhansanseong ordenada por el rey Jeongjo. Ese otoño el rey subió en persona a ver cómo estaban los vecinos y la guarnición.
    pt:
      title: As muralhas de Namhansanseong são renovadas
      summary: Terminou a grande reforma das velhas muralhas da fortaleza Namhansanseong ordenada pelo rei Jeongjo. Naquele outono, o rei subiu pessoalmente para ver como estavam os moradores e a guarnição.
    vi:
      title: Tu sửa xong thành Namhansanseong
      summary: Cuộc đại tu tường thành Namhansanseong đã xuống cấp theo lệnh vua Jeongjo hoàn tất. Mùa thu năm ấy, nhà vua đích thân lên núi xem xét tình hình dân chúng và quân đồn trú.
    th:
      title: บูรณะกำแพงนัมฮันซันซองเสร็จ
      summary: การซ่อมใหญ่กำแพงเก่าของป้อมนัมฮันซันซองตามรับสั่งพระเจ้าชองโจแล้วเสร็จ ฤดูใบไม้ร่วงปีนั้นพระองค์เสด็จขึ้นไปดูความเป็นอยู่ของราษฎรและทหารด้วยพระองค์เอง
    id:
      title: Tembok Namhansanseong diperbarui
      summary: Perbaikan besar tembok tua Benteng Namhansanseong atas perintah Raja Jeongjo selesai. Pada musim gugur itu sang raja naik sendiri untuk melihat keadaan warga dan pasukannya.
