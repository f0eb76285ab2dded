id: tour-141736
region: jeju
lat: 33.383448
lng: 126.735656
address: 제주특별자치도 서귀포시 표선면 녹산로 381-17
importance: 3
startDate: '2026-04-04'
endDate: '2026-04-05'
texts:
  ko:
    name: 서귀포 유채꽃축제
    description: 제주의 봄은 노란색입니다. 중산간 마을 가시리에 10만 제곱미터의 유채꽃밭이 펼쳐지고, 그 뒤로 풍력발전기와 오름이 서 있습니다. 꽃 사이 오솔길에 들어서면 바람이 불 때마다 들판이 물결칩니다. 축제장으로 이어지는 녹산로도 유채꽃이 길가를 수놓아 천천히 달리기 좋습니다.
  en:
    name: Seogwipo Canola Flower Festival
    description: Spring on Jeju is yellow. Ten hectares of canola spread across the upland village of Gasi-ri, with wind turbines and small volcanic cones standing behind. Step onto the paths between the flowers and watch the whole field ripple with each gust. Noksan-ro, the road leading to the grounds, is also edged with canola and rewards a slow drive.
  ja:
    name: 西帰浦菜の花祭り
    description: 済州の春は黄色です。山あいの加時里に10ヘクタールの菜の花畑が広がり、その向こうに風力発電の風車と小さな火山丘が立ちます。花の間の小道に入ると、風が吹くたびに畑全体が波打ちます。会場へ続く鹿山路も菜の花に縁取られ、ゆっくり走りたくなる道です。
  zh-Hans:
    name: 西归浦油菜花节
    description: 济州的春天是金黄色的。山腰村庄加时里铺开十万平方米油菜花田，背后立着风力发电机和小火山丘。走进花间小径，每阵风过，整片田野都随之起伏。通往会场的鹿山路两旁也开满油菜花，适合驾车慢行。
  es:
    name: Festival de la Flor de Colza de Seogwipo
    description: La primavera de Jeju es amarilla. Diez hectáreas de colza cubren las tierras altas de Gasi-ri, con aerogeneradores y pequeños conos volcánicos al fondo. Entre en los senderos y vea ondular todo el campo con cada ráfaga. Noksan-ro, la carretera que lleva al recinto, también está bordeada de colza e invita a conducir despacio.
  pt:
    name: Festival da Flor de Canola de Seogwipo
    description: A primavera de Jeju é amarela. Dez hectares de canola cobrem as terras altas de Gasi-ri, com turbinas eólicas e pequenos cones vulcânicos ao fundo. Entre nas trilhas em meio às flores e veja o campo inteiro ondular a cada rajada. A Noksan-ro, estrada que leva à festa, também é margeada de canola e convida a dirigir devagar.
  vi:
    name: Lễ hội hoa cải Seogwipo
    description: Mùa xuân Jeju mang màu vàng. Mười héc-ta hoa cải trải khắp làng vùng cao Gasi-ri, phía sau là tua-bin gió và những đồi núi lửa nhỏ. Bước vào lối đi giữa hoa, bạn sẽ thấy cả cánh đồng gợn sóng theo từng cơn gió. Đường Noksan-ro dẫn tới hội cũng viền đầy hoa cải, rất đáng chạy xe thật chậm.
  th:
    name: เทศกาลดอกคาโนลาซอกวีโพ
    description: ฤดูใบไม้ผลิของเชจูเป็นสีเหลือง ทุ่งคาโนลาหนึ่งแสนตารางเมตรแผ่ทั่วหมู่บ้านคาชีรีบนที่สูง มีกังหันลมและเนินภูเขาไฟลูกเล็กเป็นฉากหลัง เมื่อเดินเข้าไปตามทางกลางดอกไม้จะเห็นทั้งทุ่งพลิ้วเป็นคลื่นตามลม ถนนนกซันโรที่มุ่งสู่งานก็มีคาโนลาบานสองข้างทาง เหมาะแก่การขับรถชมช้า ๆ
  id:
    name: Festival Bunga Kanola Seogwipo
    description: Musim semi di Jeju berwarna kuning. Sepuluh hektare kanola terhampar di desa dataran tinggi Gasi-ri, berlatar turbin angin dan bukit vulkanik kecil. Masuki jalan setapak di antara bunga dan lihat seluruh ladang berombak ditiup angin. Noksan-ro, jalan menuju lokasi, juga diapit kanola dan layak dilalui perlahan.
