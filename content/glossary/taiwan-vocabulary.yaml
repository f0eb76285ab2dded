# Mainland words and their Taiwan equivalents, applied to converted text after han-characters.yaml, longest
# match first. An entry that maps to itself shields a word from a shorter entry. OpenCC's own phrase table is
# not used, because it is made for computing: it turns 保存 (preserve) into 儲存 (save a file).

# Units and dates. A bare 米 after a number is converted in code.
釐米: 公分
毫米: 公釐
平方米: 平方公尺
立方米: 立方公尺
平方千米: 平方公里
千克: 公斤
公元: 西元
忠壯公元: 忠壯公元
公曆: 陽曆
攝氏度: 度

# Transport
出租車: 計程車
公交車: 公車
公交站: 公車站
站臺: 月臺
自動扶梯: 手扶梯
蒸汽機車: 蒸汽火車
擁堵: 壅塞
發動機: 引擎
集裝箱: 貨櫃

# Sightseeing and services
酒店: 飯店
寫字樓: 辦公大樓
衛生間: 洗手間
講解員: 導覽員
步行街: 徒步街
集市: 市集
集市民: 集市民
小賣部: 雜貨店
自動售貨機: 自動販賣機
過山車: 雲霄飛車
蹦極: 高空彈跳
桑拿: 三溫暖
槳板: 立槳
煙花: 煙火
花樣滑冰: 花式滑冰
半決賽: 準決賽
冬殘奧會: 冬季帕運
運營: 營運
高水平: 高水準
術水平: 術水準
填埋場: 掩埋場
煤氣錶: 瓦斯錶

# Food, animals and materials
方便麵: 泡麵
紫菜包飯: 海苔飯捲
快餐: 速食
土豆: 馬鈴薯
西紅柿: 番茄
大米: 稻米
調料: 調味料
裝滿飯盒: 裝滿便當盒
外賣: 外送
大棚: 溫室
溫室大棚: 溫室
大熊貓: 大貓熊
朱䴉: 朱鷺
幼崽: 幼獸
塑料: 塑膠
質量: 品質
硅: 矽

# Technology
信息: 資訊
網絡: 網路
數碼: 數位
數字技術: 數位技術
硬件: 硬體
屏幕: 螢幕
熒屏: 螢幕
激光: 雷射
博客: 部落格
人工智能: 人工智慧
虛擬現實: 虛擬實境
航天: 航太

# Foreign names
意大利: 義大利
澳大利亞: 澳洲
哈薩克斯坦: 哈薩克
英聯邦: 大英國協
哥特式: 哥德式
伊麗莎白: 伊莉莎白
聖地亞哥: 聖地牙哥
扎哈·哈迪德: 札哈·哈蒂
多蘿西: 桃樂絲
國際貨幣基金組織: 國際貨幣基金
亞太經合組織: 亞太經合會
非物質文化遺產: 無形文化遺產
首腦會談: 高峰會

# 朝鮮 is also the Joseon dynasty, so only phrases that cannot refer to it are listed.
朝鮮戰爭: 韓戰
朝鮮人民軍: 北韓軍隊
朝鮮武裝人員: 北韓武裝人員
朝鮮特種兵: 北韓特種兵
朝鮮魚雷: 北韓魚雷
朝鮮坦克: 北韓坦克
朝鮮和中國戰俘: 北韓和中國戰俘
隔海到朝鮮: 隔海到北韓
在朝鮮開城: 在北韓開城
韓朝運動員: 南北韓運動員
韓朝雙方: 南北韓雙方
朝中雙方: 北韓、中國雙方
朝中方面戰俘: 北韓與中國戰俘
朝方予以: 北韓予以
