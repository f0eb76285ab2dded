- id: 1943-yi-sang-hwa-dies
  year: 1943
  calendar: gregorian
  placeIds: [tour-2042995]
  source:
    dataset: kowiki-article
    reference: 이상화 (시인)
  texts:
    ko:
      title: 시인 이상화 별세
      summary: 나라 잃은 슬픔을 시 빼앗긴 들에도 봄은 오는가에 담은 이상화가 광복을 두 해 앞두고 세상을 떠났습니다. 그가 마지막 나날을 보낸 한옥은 대구 근대골목에 보존되어 있습니다.
    en:
      title: The poet Yi Sang-hwa dies
      summary: Yi Sang-hwa, who voiced the grief of a colonised nation in the poem Does Spring Come to Stolen Fields, died two years before liberation. The house where he spent his last years is preserved on Daegu's Modern History Streets.
    ja:
      title: 詩人の李相和が死去
      summary: 国を失った悲しみを詩「奪われた野にも春は来るか」にうたった李相和が、解放の2年前に亡くなりました。晩年を過ごした家は、大邱の近代路地に保存されています。
    zh-Hans:
      title: 诗人李相和逝世
      summary: 以诗作《被夺去的田野上春天还会来吗》抒发亡国之痛的李相和，在光复前两年去世。他度过晚年的韩屋保存在大邱近代胡同。
    es:
      title: Muere el poeta Yi Sang-hwa
      summary: Yi Sang-hwa, que expresó el dolor de un país colonizado al preguntar en un poema si llega la primavera a los campos robados, murió dos años antes de la liberación. Su última casa se conserva en los callejones de historia moderna de Daegu.
    pt:
      title: Morre o poeta Yi Sang-hwa
      summary: Yi Sang-hwa, que expressou a dor de um país colonizado ao perguntar num poema se a primavera chega aos campos roubados, morreu dois anos antes da libertação. Sua última casa é preservada nas vielas de história moderna de Daegu.
    vi:
      title: Nhà thơ Yi Sang-hwa qua đời
      summary: Yi Sang-hwa, người nói lên nỗi đau mất nước trong bài thơ Xuân có về trên cánh đồng bị cướp, qua đời hai năm trước ngày giải phóng. Ngôi nhà ông sống những năm cuối được bảo tồn ở khu ngõ cận đại Daegu.
    th:
      title: กวีอีซังฮวาถึงแก่กรรม
      summary: อีซังฮวา ผู้ถ่ายทอดความโศกของชาติที่ตกเป็นอาณานิคมในบทกวีที่ถามว่าฤดูใบไม้ผลิจะมาถึงทุ่งที่ถูกปล้นหรือไม่ ถึงแก่กรรมก่อนได้เอกราชสองปี บ้านที่เขาใช้บั้นปลายได้รับการอนุรักษ์ในตรอกประวัติศาสตร์สมัยใหม่ของแทกู
    id:
      title: Penyair Yi Sang-hwa wafat
      summary: Yi Sang-hwa, yang menyuarakan duka bangsa terjajah dalam puisi Datangkah Musim Semi ke Ladang yang Dirampas, wafat dua tahun sebelum kemerdekaan. Rumah tempat ia menghabiskan tahun-tahun terakhirnya dilestarikan di Lorong Sejarah Modern Daegu.
